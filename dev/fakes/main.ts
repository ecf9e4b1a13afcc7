import { FAKES_PORT, SMTP_PORT } from '../environment';
import { startFakes } from './startFakes';

void startFakes({ fakes: FAKES_PORT, smtp: SMTP_PORT }).then(({ url, serverEnvironment }) => {
  console.log(`Emails appear at ${url}/mail. Give the server these variables:\n`);
  for (const [name, value] of Object.entries(serverEnvironment)) console.log(`${name}=${value}`);
});

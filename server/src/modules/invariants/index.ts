import type { ServerModule } from '../ServerModule.js';
import { checkInvariants } from './checkInvariants.js';

export const invariantsModule: ServerModule = {
  routes: [],
  registerCommands(program, dependencies) {
    program
      .command('check-invariants')
      .description('check seats, charges, tickets, reservations and ledgers; exits with 1 on a violation')
      .action(async () => {
        const violations = await checkInvariants(dependencies);
        if (violations.length > 0) throw new Error(`Violated invariants: ${JSON.stringify(violations, null, 2)}`);
        console.log('All invariants hold');
      });
  },
};

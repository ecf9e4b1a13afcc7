import { Option } from 'commander';
import { parseInput } from '../../common/parseInput.js';
import { idParamsSchema } from '../../common/schemas.js';
import type { ServerModule } from '../ServerModule.js';
import { createApiKey, listApiKeys, revokeApiKey } from './manageApiKeys.js';
import { API_KEY_SCOPES, type ApiKeyScope } from './tables.js';

export const apiKeysModule: ServerModule = {
  routes: [],
  registerCommands(program, dependencies) {
    program
      .command('create-api-key')
      .description('create a venue API key and print it as JSON; only its hash is stored')
      .requiredOption('--name <name>', 'the device or system that uses the key')
      .addOption(new Option('--scopes <scopes...>').choices(API_KEY_SCOPES).makeOptionMandatory())
      .action(async (options: { name: string; scopes: ApiKeyScope[] }) => {
        console.log(JSON.stringify(await createApiKey(dependencies, options)));
      });

    program
      .command('list-api-keys')
      .description('print the active venue API keys as JSON')
      .action(async () => console.log(JSON.stringify(await listApiKeys(dependencies), null, 2)));

    program
      .command('revoke-api-key <id>')
      .description('revoke a venue API key')
      .action((id: string) => revokeApiKey(dependencies, parseInput(idParamsSchema, { id }).id));
  },
};

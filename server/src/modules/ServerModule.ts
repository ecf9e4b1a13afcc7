import type { Command } from 'commander';
import type { DatabaseDependencies } from '../dependencies.js';
import type { Route } from '../http/defineRoute.js';
import type { Job } from '../jobs/defineJob.js';

export interface ServerModule {
  routes: Route[];
  jobs?: Job[];
  registerCommands?(program: Command, dependencies: DatabaseDependencies): void;
}

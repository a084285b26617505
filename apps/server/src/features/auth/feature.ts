import { deleteExpiredCredentialsJob } from './jobs.ts';
import { registerAuthRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';

export const authFeature: Feature = {
  registerRoutes: registerAuthRoutes,
  jobs: [deleteExpiredCredentialsJob],
};

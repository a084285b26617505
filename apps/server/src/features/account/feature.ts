import { registerAccountRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';

export const accountFeature: Feature = { registerRoutes: registerAccountRoutes };

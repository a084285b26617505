import { registerChildRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';

export const childrenFeature: Feature = { registerRoutes: registerChildRoutes };

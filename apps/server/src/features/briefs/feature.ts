import { registerBriefRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';

export const briefsFeature: Feature = { registerRoutes: registerBriefRoutes };

import { registerAssistantRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';

export const assistantFeature: Feature = { registerRoutes: registerAssistantRoutes };

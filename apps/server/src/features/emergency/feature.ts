import { registerEmergencyRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';

export const emergencyFeature: Feature = { registerRoutes: registerEmergencyRoutes };

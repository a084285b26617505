import { registerExportRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';

export const exportFeature: Feature = { registerRoutes: registerExportRoutes };

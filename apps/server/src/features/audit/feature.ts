import { registerAuditRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';

export const auditFeature: Feature = { registerRoutes: registerAuditRoutes };

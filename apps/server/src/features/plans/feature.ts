import { applyPlanJob } from './apply-plan.ts';
import { sendArchiveMailJob } from './archive-notice.ts';
import { registerPlanRoutes } from './plan-routes.ts';
import { registerPurchaseRoutes } from './purchase-routes.ts';
import { reconcilePlansJob } from './reconcile-plans.ts';
import type { Feature } from '../../context.ts';

export const plansFeature: Feature = {
  registerRoutes(server, context) {
    registerPlanRoutes(server, context);
    registerPurchaseRoutes(server, context);
  },
  jobs: [applyPlanJob, reconcilePlansJob, sendArchiveMailJob],
};

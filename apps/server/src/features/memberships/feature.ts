import { revokeExpiredMembershipsJob } from './expiry-job.ts';
import { sendInvitationMailJob } from './invitation-delivery.ts';
import { registerInvitationRoutes } from './invitation-routes.ts';
import { registerMembershipRoutes } from './membership-routes.ts';
import type { Feature } from '../../context.ts';

export const membershipsFeature: Feature = {
  registerRoutes(server, context) {
    registerInvitationRoutes(server, context);
    registerMembershipRoutes(server, context);
  },
  jobs: [sendInvitationMailJob, revokeExpiredMembershipsJob],
};

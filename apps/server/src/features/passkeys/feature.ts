import { registerAssociationRoutes } from './association-routes.ts';
import { deleteExpiredChallengesJob } from './challenges.ts';
import { sendPasskeyMailJob } from './passkey-mail.ts';
import { registerPasskeyRoutes } from './passkey-routes.ts';
import { registerSignInRoutes } from './sign-in-routes.ts';
import type { Feature } from '../../context.ts';

export const passkeysFeature: Feature = {
  registerRoutes(server, context) {
    registerAssociationRoutes(server, context.appIdentity);
    registerPasskeyRoutes(server, context);
    registerSignInRoutes(server, context);
  },
  jobs: [deleteExpiredChallengesJob, sendPasskeyMailJob],
};

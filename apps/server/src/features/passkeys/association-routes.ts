import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import type { AppIdentity } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';

/** iOS and Android let the app use this domain's passkeys only after fetching these files. */
export function registerAssociationRoutes(
  server: FastifyInstance,
  { appleTeamId, bundleId, androidCertificateFingerprints }: AppIdentity,
): void {
  registerEndpoint(server, endpoints.getAppleAppSiteAssociation, () => ({
    webcredentials: { apps: [`${appleTeamId}.${bundleId}`] },
  }));

  registerEndpoint(server, endpoints.getAndroidAssetLinks, () => [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: bundleId,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ]);
}

import { endpoints } from '@care/domain/api/endpoints';
import { expect, test } from 'vitest';

import { createTestContext } from '../../../test/test-context.ts';

const foreignRequest = { headers: { 'x-forwarded-for': '203.0.113.1' } };

test("Apple's association file names the app, also outside Canada", async () => {
  const { sendAnonymousRequest } = await createTestContext();

  const { body } = await sendAnonymousRequest(endpoints.getAppleAppSiteAssociation, foreignRequest);

  expect(body).toEqual({ webcredentials: { apps: ['DEVTEAM123.ca.childcarecompanion.app'] } });
});

test("Android's asset links name the app and its certificates, also outside Canada", async () => {
  const { sendAnonymousRequest, appIdentity } = await createTestContext();

  const { body } = await sendAnonymousRequest(endpoints.getAndroidAssetLinks, foreignRequest);

  expect(body).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'ca.childcarecompanion.app',
        sha256_cert_fingerprints: appIdentity.androidCertificateFingerprints,
      },
    },
  ]);
});

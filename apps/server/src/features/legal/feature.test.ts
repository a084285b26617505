import { endpoints } from '@care/domain/api/endpoints';
import { DISCLAIMER } from '@care/domain/legal/disclaimer';
import { expect, test } from 'vitest';

import { startServerForTest } from '../../../test/test-context.ts';

test.each([
  [endpoints.getPrivacyPage.path, 'never sold or used for advertising'],
  [endpoints.getTermsPage.path, DISCLAIMER],
  [endpoints.getDeletionPage.path, '<a href="mailto:support@example.com">'],
  [endpoints.getCreditsPage.path, '<a href="https://db-ip.com">IP Geolocation by DB-IP</a>'],
])('%s opens without a token from a blocked region', async (path, expectedText) => {
  const { url } = await startServerForTest({ checkRegion: () => 'country' });

  const response = await fetch(url + path);

  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(await response.text()).toContain(expectedText);
});

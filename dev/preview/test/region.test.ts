import { test } from 'vitest';

import { openPreview } from './preview-page.ts';

test("a visitor outside Canada is blocked, and offered the reviewers' sign-in", async () => {
  // A documentation address, which the dev server trusts as the client's when loopback forwards it.
  const preview = await openPreview({ extraHTTPHeaders: { 'x-forwarded-for': '203.0.113.5' } });

  await preview.passEligibility();
  await preview.captureScreen('region-blocked', 'Not available in your region/age');
  await preview.pressButton('App store reviewer');
  await preview.captureScreen('welcome-reviewer', 'E-mail address from the review notes');
});

import { EXPECTED_TEXTS_BY_URL, getPathname, resolveUrl } from '@care/mobile/test/route-visits.ts';
import { ensureTestDatabase, executeSql } from '@care/server/test/databases';
import { expect, onTestFinished, test } from 'vitest';

import { listLayoutFaults, simulateFontScale } from './layout-checks.ts';
import { launchBrowser, openPreview } from './preview-page.ts';

/** Seven days of 48 points do not fit 320 points. The agenda lists the same events. */
const DAY_CELL_FAULT_PATTERN = /^Undersized target: .*, \d+ events?$/;

async function queryDemoDatabase(statement) {
  return executeSql(await ensureTestDatabase('preview'), statement);
}

async function loadDemoParams() {
  const [params] = await queryDemoDatabase(`
    select log.child_id as "childId", medication_id as "medicationId", log.id as "doseLogId",
      scheduled_date::text as "scheduledDate", left(scheduled_time::text, 5) as "scheduledTime",
      (select id from notes where child_id = log.child_id and category = 'behaviour' limit 1) as "noteId",
      (select id from events where title like 'Paediatrician%' limit 1) as "eventId",
      (select id from documents where title like 'Train%') as "documentId",
      (select id from memberships where invite_email = 'priya@example.com') as "membershipId"
    from dose_logs log join medications on medications.id = medication_id
    where name = 'Biphentin' order by scheduled_date desc limit 1`);
  return params;
}

/** Adds a brief and a note proposal until the test ends, and returns their routes' parameters. */
async function createAiRecords(preview) {
  onTestFinished(() =>
    queryDemoDatabase(`
      delete from briefs;
      delete from chat_messages;
      update users set ai_consent_at = null where email = 'dana@example.com'`),
  );
  const getSearchParams = () => Object.fromEntries(new URL(preview.page.url()).searchParams);

  await preview.pressButton('Tell the assistant');
  await preview.pressButton('Allow');
  await preview.typeText('Message', 'slept badly');
  await preview.pressButton('Send');
  await preview.pressButton('Edit sleep note');
  await preview.page.waitForURL(/proposalId=/);
  const proposalParams = getSearchParams();

  await preview.openRoute('/briefs');
  await preview.pressButton('Draft the brief');
  await preview.page.waitForURL(/briefId=/);
  return { ...proposalParams, ...getSearchParams() };
}

test('text that is wider than its container counts as clipped', async () => {
  const page = await (await launchBrowser()).newPage();
  await page.setContent('<div style="width: 20px; overflow: hidden"><h1>Biphentin</h1></div>');

  expect(await page.evaluate(listLayoutFaults)).toEqual(['Clipped text: Biphentin']);
});

test('every route fits a 320-point screen with 200% text', { timeout: 900_000 }, async () => {
  const preview = await openPreview({ viewport: { width: 320, height: 568 } });
  async function checkLayout(pathname, expectedText) {
    await preview.expectText(expectedText);
    await preview.page
      .getByLabel('Loading')
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'hidden' });
    await preview.captureScreen(`large-text${pathname.replaceAll('/', '-')}`, expectedText);
    const faults = await preview.page.evaluate(listLayoutFaults);
    expect
      .soft(
        faults.filter((fault) => !DAY_CELL_FAULT_PATTERN.test(fault)),
        pathname,
      )
      .toEqual([]);
  }

  await preview.expectText('Where do you live?');
  await preview.page.evaluate(simulateFontScale, 2);
  await checkLayout('/welcome', 'Where do you live?');
  await preview.passEligibility();
  await checkLayout('/sign-in', 'Send code');
  await preview.submitSignInCode('dana@example.com');
  await preview.expectText('Recent notes');
  const params = { ...(await loadDemoParams()), ...(await createAiRecords(preview)) };

  for (const [url, expectedText] of Object.entries(EXPECTED_TEXTS_BY_URL)) {
    await preview.openRoute(resolveUrl(url, params));
    await checkLayout(getPathname(url), expectedText);
  }

  await preview.openRoute('/settings');
  await preview.pressButton('Sign out');
  await preview.pressButton('Sign out of this phone');
  await preview.signIn('large-text-parent@example.com');
  await checkLayout('/get-started', 'Tell us about your child');
});

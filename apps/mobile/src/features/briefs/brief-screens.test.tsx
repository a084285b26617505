import { screen } from '@testing-library/react-native';

import {
  BRIEF_CONTENT,
  createBriefContext,
  createSavedBriefContext,
} from '../../../test/briefs.ts';
import { pressButton, typeText, waitForTextRemoval } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { setAiConsent } from '../assistant/ai-consent.ts';

test('an unfinished edit survives a restart, and saves offline', async () => {
  const { device, brief } = await createSavedBriefContext();
  device.setOnline(false);
  await renderApp(device, `/brief-editor?briefId=${brief.id}&section=concerns`);
  await typeText('Concerns', 'Headaches after school');

  await device.launchApp();
  await renderApp(device, '/briefs');
  await pressButton(/Covers/);
  await screen.findByText(/Unsaved changes/);
  await pressButton('Edit concerns');
  await screen.findByDisplayValue('Headaches after school');
  await pressButton('Save');

  expect(await screen.findByText('Waiting to sync')).toBeVisible();
  expect(screen.getByText('Headaches after school')).toBeVisible();
  expect(await device.listRows('drafts')).toEqual([]);
});

test('a saved brief is hidden without consent, and shown again after it', async () => {
  const { device, brief } = await createSavedBriefContext();
  await setAiConsent(device.session, false);
  await renderApp(device, `/brief?briefId=${brief.id}`);

  await pressButton('Turn on AI features');
  expect(screen.queryByText(BRIEF_CONTENT.concerns, { includeHiddenElements: true })).toBeNull();
  await pressButton('Allow');

  expect(await screen.findByText(BRIEF_CONTENT.concerns)).toBeVisible();
});

test('the free plan offers the plans in place of the form', async () => {
  const { device } = await createBriefContext({ plan: 'free' });

  await renderApp(device, '/briefs');

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Draft the brief' })).toBeNull();
});

describe('a requested narrative', () => {
  async function requestNarrative() {
    const context = await createBriefContext({ plan: 'free' });
    await context.queueOutput({ text: 'Sleep was steady.' });
    await renderApp(context.device, '/insights');
    await pressButton('Write a summary');
    await screen.findByText('Sleep was steady.');
    return context;
  }

  test('is shown with the footer on the next visit, without another request', async () => {
    const { server, device } = await requestNarrative();

    await renderApp(device, '/insights');

    expect(await screen.findByText('Sleep was steady.')).toBeVisible();
    expect(screen.getByText('Not medical advice')).toBeVisible();
    expect(await server.evaluate('aiClient.requests')).toHaveLength(1);
  });

  test('is hidden when consent is withdrawn', async () => {
    const { device } = await requestNarrative();

    await setAiConsent(device.session, false);

    await waitForTextRemoval('Sleep was steady.');
  });
});

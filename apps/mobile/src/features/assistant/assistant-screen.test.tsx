import { buildNote } from '@care/domain/test/build-note';
import { screen, waitFor } from '@testing-library/react-native';

import { openChat, relaunchChat, SEND_REQUEST_PATTERN, sendMessage } from '../../../test/chat.ts';
import { pressButton, pressControl, typeText } from '../../../test/interactions.ts';
import { dropResponses } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

function expectDraft(text) {
  return waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(text));
}

test('Allow opens the chat', async () => {
  const { server, owner } = await createTestContext();
  await renderApp(await createDevice(server, owner), '/assistant');

  await pressButton('Allow');

  expect(await screen.findByText('30 of 30 requests left this month')).toBeVisible();
});

test('a reply lowers the remaining quota', async () => {
  await openChat();

  await sendMessage('slept badly');

  expect(await screen.findByText('299 of 300 requests left this month')).toBeVisible();
});

test('a citation opens its note', async () => {
  const note = buildNote({ text: 'Tied her shoes' });
  await openChat({
    now: '2027-02-01T15:00:00Z',
    seedRecords: ({ owner, child }) => owner.seedRecords('notes', child.id, [note]),
  });
  await sendMessage('when did she first tie her shoes?');

  await pressButton('Source: Moment, Jan 5, 2027');

  expect(await screen.findByText('Tied her shoes')).toBeVisible();
});

test("a reply's footer reports it", async () => {
  const { server } = await openChat();
  await sendMessage('slept badly');
  await screen.findByText('Not medical advice');

  await pressButton('Report this AI text');
  await pressControl('radio', 'Unsafe');
  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(await server.evaluate('executeSql', 'select reason, content from ai_reports')).toEqual([
    { reason: 'unsafe', content: expect.stringContaining('Slept badly') },
  ]);
});

test('offline, the input is disabled under a banner', async () => {
  const { device } = await openChat();
  await screen.findByText(/requests left/);

  device.setOnline(false);

  expect(await screen.findByText('Assistant needs a connection')).toBeVisible();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});

describe('the draft', () => {
  test('survives a restart', async () => {
    const { device } = await openChat();
    await typeText('Message', 'ate two bites of');

    await relaunchChat(device);

    await expectDraft('ate two bites of');
  });

  test('stays when the assistant is busy', async () => {
    const { server } = await openChat();
    await server.evaluate('aiClient.queueResults', {
      status: 'unavailable',
      reason: 'statusCode=529',
    });

    await sendMessage('slept badly');

    expect(await screen.findByText('Assistant busy, try later')).toBeVisible();
    await expectDraft('slept badly');
  });

  test('can be saved as a note when the assistant is busy', async () => {
    const { server, device, child } = await openChat();
    await server.evaluate('aiClient.queueResults', { status: 'unavailable', reason: 'timeout' });
    await sendMessage('slept badly');

    await pressButton('Save as a note');

    await screen.findByText('Saved to notes');
    expect(await device.listRecords('notes', child.id)).toMatchObject([{ text: 'slept badly' }]);
  });

  test('is cleared when the reply is fetched after a lost response', async () => {
    const { device } = await openChat();
    await screen.findByText(/requests left/);
    dropResponses(device, SEND_REQUEST_PATTERN);

    await sendMessage('slept badly');

    await screen.findByRole('button', { name: 'Save sleep note' });
    await expectDraft('');
  });
});

describe('an emergency', () => {
  test('gets a call button, and its text never leaves the device', async () => {
    const { device } = await openChat();
    await sendMessage('we both gave the Intuniv');

    await pressButton('Call 1-844-764-7669');

    expect(device.services.linkOpener.openedUrls).toEqual(['tel:18447647669']);
    expect(device.services.network.requests).not.toContainEqual(
      expect.stringMatching(SEND_REQUEST_PATTERN),
    );
  });

  test('is answered when the quota is used up', async () => {
    await openChat({
      now: '2027-02-10T15:00:00Z',
      seedRecords: ({ server, owner }) =>
        server.evaluate('executeSql', "insert into ai_usage values ($1, '2027-02', 300)", [
          owner.userId,
        ]),
    });
    await screen.findByText('No requests left until Mar 1');

    await sendMessage('he says he wants to die');

    expect(await screen.findByRole('button', { name: 'Text 988' })).toBeVisible();
  });

  test('is answered when the connection drops after typing', async () => {
    const { device } = await openChat();
    await typeText('Message', 'not breathing');
    device.setOnline(false);
    await screen.findByText('Assistant needs a connection');

    await pressButton('Send');

    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeVisible();
  });

  test('in wording that no rule matches leads to the numbers when the assistant is busy', async () => {
    const { server } = await openChat();
    await server.evaluate('aiClient.queueResults', { status: 'unavailable', reason: 'timeout' });

    await sendMessage('mi hijo no respira');
    await pressButton('Emergency numbers');

    expect(await screen.findByRole('button', { name: /Call 911/ })).toBeVisible();
  });

  test('can be saved as a note', async () => {
    const { device, child } = await openChat();
    const text = 'had a seizure this morning, fine now';
    await sendMessage(text);

    await pressButton('Save moment note');

    await screen.findByText('Saved to notes');
    expect(await device.listRecords('notes', child.id)).toMatchObject([{ text }]);
  });
});

describe('dictation', () => {
  test('appends speech to the typed text', async () => {
    const { device } = await openChat();
    device.services.dictation.transcript = 'then ate well';
    await typeText('Message', 'Slept late,');

    await pressButton('Dictate');
    await pressButton('Continue');
    await pressButton('Stop dictation');

    await expectDraft('Slept late, then ate well');
  });

  test('offers Settings after the microphone is refused', async () => {
    const { device } = await openChat();
    device.services.dictation.grantsPermission = false;

    await pressButton('Dictate');
    await pressButton('Continue');
    await pressButton('Settings');

    expect(device.services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  test("points to the keyboard's microphone without on-device recognition", async () => {
    const { device } = await openChat();
    device.services.dictation.isSupported = false;

    await pressButton('Dictate');

    expect(await screen.findByText(/microphone on your keyboard/)).toBeOnTheScreen();
  });
});

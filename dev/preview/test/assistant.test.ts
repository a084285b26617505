import { test } from 'vitest';

import { addChild } from './flows.ts';
import { openPreview } from './preview-page.ts';

async function sendMessage(preview, text) {
  await preview.typeText('Message', text);
  await preview.pressButton('Send');
}

test("a new user's update becomes two notes, which reach a second device", async () => {
  const email = 'assistant-parent@example.com';
  const preview = await openPreview({ email });
  await addChild(preview, 'Noor');
  await preview.pressButton('Tell the assistant');
  const secondDevice = await openPreview({
    email,
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  });
  await secondDevice.expectText('Add your first note');

  await preview.captureScreen('assistant-consent', 'Allow AI features?');
  await preview.pressButton('Allow');
  await preview.captureScreen('assistant-empty', '30 of 30 requests left');
  await sendMessage(preview, 'slept badly, up at 3am, grumpy at breakfast');
  await preview.captureScreen('assistant', '29 of 30 requests left');
  await preview.pressButton('Save sleep note');
  await preview.pressButton('Save mood note');

  await secondDevice.expectText('Slept badly, up at 3am');
  await secondDevice.expectText('Grumpy at breakfast');

  await sendMessage(preview, 'When was she grumpy?');
  await preview.captureScreen('assistant-answer', '28 of 30 requests left');
  await preview.pressButton('Report this AI text');
  await preview.captureScreen('assistant-report', 'What is the problem?');

  await secondDevice.pressButton('Tell the assistant');
  await secondDevice.captureScreen('assistant-history', '28 of 30 requests left');
  await sendMessage(secondDevice, 'we both gave the Intuniv');
  await secondDevice.captureScreen('assistant-emergency', 'Call 1-844-764-7669');
  await secondDevice.pressButton('Edit moment note');
  await secondDevice.captureScreen('assistant-note-editor', 'New note for Noor');
});

import { pressButton, typeText } from './interactions.ts';
import { renderApp } from './render-app.tsx';
import { createTestContext } from './test-context.ts';
import { createDevice } from './test-device.ts';

export const SEND_REQUEST_PATTERN = /^POST .*\/chat-messages$/;

export async function sendMessage(text) {
  await typeText('Message', text);
  await pressButton('Send');
}

/** Opens the chat of an owner who has consented to AI. `seedRecords` runs before the first sync. */
export async function openChat({ now, seedRecords } = {}) {
  const context = await createTestContext({ now, owner: { hasAiConsent: true, plan: 'core' } });
  await seedRecords?.(context);
  const device = await createDevice(context.server, context.owner);
  await renderApp(device, '/assistant');
  return { ...context, device };
}

export async function relaunchChat(device) {
  await device.launchApp();
  await renderApp(device, '/assistant');
}

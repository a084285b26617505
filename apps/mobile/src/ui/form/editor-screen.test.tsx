// These tests use the emergency card's editor, whose Save waits for the server.
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, TextInput } from 'react-native';

import { pressButton, typeText } from '../../../test/interactions.ts';
import { interceptRequests } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

async function openEditor() {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  await renderApp(device, '/help');
  await pressButton('Fill in the card');
  await typeText('Allergies', 'Peanuts');
  return device;
}

test('Save focuses the first invalid input', async () => {
  await openEditor();
  await pressButton('Add a contact');
  const focusInput = TextInput.prototype.focus.mockClear();

  await pressButton('Save');

  await waitFor(() => expect(focusInput.mock.contexts[0]?.props['aria-label']).toBe('Name'));
});

test('a failed save is announced to a screen reader', async () => {
  const device = await openEditor();
  device.setOnline(false);

  await pressButton('Save');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining("We couldn't connect"),
    ),
  );
});

test('a save that ends below another screen leaves that screen open', async () => {
  const device = await openEditor();
  const { promise: navigation, resolve: onNavigated } = Promise.withResolvers();
  interceptRequests(device, /emergency-card$/, (sendRequest) => navigation.then(sendRequest));
  await pressButton('Save');
  router.push('/display-name-editor');
  await screen.findByRole('heading', { name: 'Change your name' });

  onNavigated();
  await screen.findByText('Peanuts', { includeHiddenElements: true });
  await device.runSync();

  expect(screen.getByRole('heading', { name: 'Change your name' })).toBeVisible();
});

import { drawPng } from '@care/dev-server/demo/draw-png';
import { PORTRAIT_DRAWING, TRAIN_DRAWING } from '@care/dev-server/demo/drawings';
import { expect, test } from 'vitest';

import { openFromMore } from './flows.ts';
import { openPreview } from './preview-page.ts';

const MAXIMUM_BLANK_SCREENSHOT_BYTES = 10_000;

async function pickDrawing(preview, buttonName, drawing) {
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton(buttonName);
  const file = { name: 'Dessin de Noël.png', mimeType: 'image/png', buffer: drawPng(drawing, 6) };
  await (await fileChooser).setFiles(file);
}

/** The browser's PDF viewer exposes no text, so this waits for its picture to stop being blank. */
async function waitForPdfPage({ page }) {
  const viewer = page.getByLabel('PDF', { exact: true });
  await expect
    .poll(async () => (await viewer.screenshot()).length, { timeout: 60_000 })
    .toBeGreaterThan(MAXIMUM_BLANK_SCREENSHOT_BYTES);
}

test("the demo family's documents open", async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  await openFromMore(preview, /Vault/);
  await preview.page
    .getByRole('button', { name: /^Train/ })
    .locator('img')
    .waitFor();
  await preview.captureScreen('vault', 'Disability Tax Credit');

  await preview.pressButton(/^IEP/);
  await waitForPdfPage(preview);
  await preview.captureScreen('document-pdf', 'Share');
  await preview.pressButton('Edit details');
  await preview.captureScreen('document-editor', 'Review date');
});

test('a new user adds an avatar and a photo, which uploads on a retry', async () => {
  const preview = await openPreview({
    email: 'vault-parent@example.com',
    colorScheme: 'dark',
    viewport: { width: 320, height: 700 },
  });
  await preview.typeText("Child's name", 'Noor');
  await pickDrawing(preview, 'Choose photo', PORTRAIT_DRAWING);
  await preview.captureScreen('child-setup-avatar', 'Remove');
  await preview.pressButton('Save');
  await openFromMore(preview, /Vault/);
  await preview.captureScreen('vault-empty', 'Add your first document');

  await preview.pressButton('Add document');
  await preview.captureScreen('new-document-editor', 'Take a photo');
  await pickDrawing(preview, /Choose a file/, TRAIN_DRAWING);
  await preview.captureScreen('new-document-editor-filled', 'Dessin de Noël.png');
  await preview.page.evaluate(() => window.services.network.setConnected(false));
  await preview.pressButton('Save');
  await preview.captureScreen('vault-failed-upload', 'Not uploaded');

  await preview.page.evaluate(() => window.services.network.setConnected(true));
  await preview.pressButton('Try again');
  await preview.pressButton(/^Dessin de Noël\./);
  await preview.pressButton('Zoom in');
  await preview.page.locator('[style*="scale(1.6)"]').waitFor();
  await preview.captureScreen('document-image', 'Share');
});

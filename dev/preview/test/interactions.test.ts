import { test } from 'vitest';

import { addChild } from './flows.ts';
import { openPreview } from './preview-page.ts';

test('a parent sees a flag on saving, on the medication, and for another medicine', async () => {
  const preview = await openPreview({ email: 'interactions-parent@example.com' });
  await addChild(preview, 'Noor');
  await preview.pressControl('tab', 'Meds');

  await preview.pressButton(/Add.* medication/);
  await preview.typeText('Name', 'APO-flu');
  await preview.captureScreen('interaction-name-suggestions', 'APO-Fluvoxamine');
  await preview.pressButton('Use the name APO-Fluoxetine');
  await preview.typeText('Dose', '10');
  await preview.pressButton('Save');
  await preview.captureScreen('interaction-nothing-found', 'Nothing found in our list');
  await preview.pressButton('Done');

  await preview.pressButton('Add medication');
  await preview.typeText('Name', 'Vivance');
  await preview.captureScreen('interaction-name-correction', 'Did you mean Vyvanse?');
  await preview.pressButton('Did you mean Vyvanse?');
  await preview.typeText('Dose', '20');
  await preview.pressButton('Save');
  await preview.captureScreen('interaction-sheet', 'Confirm with a pharmacist or doctor');
  await preview.pressButton('Done');
  await preview.captureScreen('interaction-badges', 'Check another medicine');

  await preview.pressButton(/^Vyvanse/);
  await preview.page.getByText('Confirm with a pharmacist or doctor').scrollIntoViewIfNeeded();
  await preview.captureScreen('interaction-flags', 'Vyvanse with APO-Fluoxetine');
  await preview.pressButton('Back');

  await preview.pressButton(/Check another medicine/);
  await preview.typeText('Name', 'Tylenol Cold');
  await preview.pressButton('Check');
  await preview.captureScreen('interaction-check', 'Tylenol Cold with APO-Fluoxetine');
  await preview.typeText('Name', 'Cough syrup');
  await preview.pressButton('Check');
  await preview.captureScreen('interaction-check-unrecognized', "We don't recognize this name");
});

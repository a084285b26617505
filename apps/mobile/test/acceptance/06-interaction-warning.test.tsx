import { FAKE_INTERACTION_SUMMARY } from '@care/dev-server/fake-interaction-checker';
import { buildMedication } from '@care/domain/test/build-medication';
import { screen } from '@testing-library/react-native';

import { submitMedication } from '../forms.ts';
import { renderApp } from '../render-app.tsx';
import { createTestContext } from '../test-context.ts';
import { createDevice } from '../test-device.ts';

test('a third medication with a known interaction shows the warning sheet, and saves', async () => {
  const { server, owner, child } = await createTestContext({ now: '2027-02-10T17:00:00Z' });
  await owner.seedRecords('medications', child.id, [
    buildMedication({ name: 'Sertraline' }),
    buildMedication({ name: 'Melatonin' }),
  ]);
  await renderApp(await createDevice(server, owner), '/medications');

  await submitMedication('Ibuprofen');

  expect(await screen.findByText('Ibuprofen with Sertraline')).toBeVisible();
  expect(screen.getByText(FAKE_INTERACTION_SUMMARY)).toBeVisible();
  expect(screen.getByText('Confirm with a pharmacist or doctor')).toBeVisible();
  const { body } = await owner.pullRecords('medications', child.id);
  expect(body.records.map(({ name }) => name)).toContain('Ibuprofen');
});

import { DISCLAIMER } from '@care/domain/legal/disclaimer';
import { screen, waitFor } from '@testing-library/react-native';

import { BRIEF_CONTENT, createBriefContext } from '../briefs.ts';
import { pressButton, typeText } from '../interactions.ts';
import { renderApp } from '../render-app.tsx';

test('on Core, 30 days of notes give an editable brief with a disclaimer, shared as a PDF', async () => {
  const { device, event, queueOutput } = await createBriefContext({ plan: 'core' });
  await queueOutput(BRIEF_CONTENT);
  await renderApp(device, `/event?eventId=${event.id}`);

  await pressButton(/Appointment brief/);
  await pressButton('Draft the brief');

  for (const text of [...Object.values(BRIEF_CONTENT), 'Not medical advice', DISCLAIMER]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
  expect(screen.getAllByRole('button', { name: /^Edit / })).toHaveLength(4);

  await pressButton('Edit our questions');
  await typeText('Our questions', 'Could we see a dietitian?');
  await pressButton('Save');
  await screen.findByText('Could we see a dietitian?');
  await pressButton('Share as PDF');

  const { sharedPdfs } = device.services.printing;
  await waitFor(() => expect(sharedPdfs).toHaveLength(1));
  for (const text of ['Could we see a dietitian?', 'Average of 30 nights', 'Not medical advice']) {
    expect(sharedPdfs[0].html).toContain(text);
  }
});

import { buildSleepNote } from '@care/domain/test/build-dated-notes';
import { buildEvent } from '@care/domain/test/build-event';
import { listDates } from '@care/domain/time/dates';

import { createTestContext } from './test-context.ts';
import { createDevice } from './test-device.ts';
import { generateBrief } from '../src/features/briefs/brief-requests.ts';

export const BRIEF_CONTENT = {
  questions: 'Is the bedtime right?',
  concerns: 'Lunch comes home uneaten.',
  changes: 'She reads by herself now.',
  medications: 'Sleepy after the evening dose.',
};

/** An owner with the Core plan and AI consent, 30 days of notes and an appointment tomorrow. */
export async function createBriefContext(ownerOptions = {}) {
  const context = await createTestContext({
    now: '2027-02-01T17:00:00.000Z',
    owner: { plan: 'core', hasAiConsent: true, ...ownerOptions },
  });
  const { server, owner, child } = context;
  const event = buildEvent({ title: 'Paediatrician' });
  const dates = listDates({ startDate: '2027-01-03', endDate: '2027-02-01' });
  await owner.seedRecords('events', child.id, [event]);
  await owner.seedRecords(
    'notes',
    child.id,
    dates.map((date) => buildSleepNote(date, 9)),
  );
  const queueOutput = (output) =>
    server.evaluate('aiClient.queueResults', { status: 'completed', output });

  return { ...context, event, queueOutput, device: await createDevice(server, owner) };
}

/** Adds a brief with BRIEF_CONTENT to the server and the device. */
export async function createSavedBriefContext() {
  const context = await createBriefContext();
  await context.queueOutput(BRIEF_CONTENT);
  const brief = await generateBrief(context.device.session, context.child, {
    eventId: context.event.id,
  });
  return { ...context, brief, briefKey: { childId: context.child.id, id: brief.id } };
}

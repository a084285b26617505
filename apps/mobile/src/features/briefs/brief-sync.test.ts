import { endpoints } from '@care/domain/api/endpoints';
import { buildBehaviourNote } from '@care/domain/test/build-dated-notes';

import { deleteBrief, generateBrief, generateNarrative } from './brief-requests.ts';
import { pullBriefs } from './brief-sync.ts';
import { getSectionDraftKey, listBriefs, saveSectionEdit } from './queries.ts';
import {
  BRIEF_CONTENT,
  createBriefContext,
  createSavedBriefContext,
} from '../../../test/briefs.ts';
import { dropRequests, dropResponses } from '../../../test/network-faults.ts';
import { createDevice } from '../../../test/test-device.ts';
import { saveDraft } from '../../session/drafts.ts';
import { listChildren } from '../../sync/manifest.ts';

const LAST_WEEK = { startDate: '2027-01-26', endDate: '2027-02-01' };

function editQuestions({ session }, briefKey, edited, base = BRIEF_CONTENT.questions) {
  return saveSectionEdit(session.database, briefKey, 'questions', { base, edited });
}

async function getServerQuestions({ owner, child }) {
  const { body } = await owner.sendRequest(endpoints.listBriefs, { params: { childId: child.id } });
  return body.briefs[0].content.questions;
}

async function createSecondDevice({ server, owner, child }) {
  const device = await createDevice(server, owner);
  await pullBriefs(device.session, child);
  return device;
}

test('offline edits of one section on two devices are both kept', async () => {
  const context = await createSavedBriefContext();
  const { device, briefKey } = context;
  const secondDevice = await createSecondDevice(context);
  secondDevice.setOnline(false);

  await editQuestions(secondDevice, briefKey, 'Appetite?');
  await editQuestions(device, briefKey, 'School?');
  await device.runSync();
  secondDevice.setOnline(true);
  await pullBriefs(secondDevice.session, context.child);
  await secondDevice.runSync();

  expect(await getServerQuestions(context)).toBe('School?\nAppetite?');
});

test('an edit after a lost response replaces the earlier edit', async () => {
  const context = await createSavedBriefContext();
  const { device, briefKey } = context;
  const restoreNetwork = dropResponses(device);
  await editQuestions(device, briefKey, 'Apetite?');
  await device.runSync();

  await editQuestions(device, briefKey, 'Appetite?', 'Apetite?');
  restoreNetwork();
  await device.runSync();

  expect(await getServerQuestions(context)).toBe('Appetite?');
});

test('a brief deleted on another device is removed', async () => {
  const context = await createSavedBriefContext();
  const { device, child, briefKey } = context;
  await deleteBrief((await createSecondDevice(context)).session, briefKey);

  await pullBriefs(device.session, child);

  expect(await listBriefs(device.session.database, child)).toEqual([]);
});

test('an edit of a brief deleted on another device stays on this device', async () => {
  const context = await createSavedBriefContext();
  const { device, child, briefKey } = context;
  await deleteBrief((await createSecondDevice(context)).session, briefKey);

  await editQuestions(device, briefKey, 'Appetite?');
  await device.runSync();
  await pullBriefs(device.session, child);

  expect(await listBriefs(device.session.database, child)).toMatchObject([
    { content: { questions: 'Appetite?' }, syncState: 'rejected' },
  ]);
});

test.each([
  ['rescheduled', { startAt: '2027-02-09T15:00:00.000Z' }, '2027-02-09'],
  ['deleted', { deletedAt: '2027-02-01T17:00:00.000Z' }, '2027-02-02'],
])('the brief of a %s appointment has its last known date', async (_, changes, eventDate) => {
  const { device, child, event } = await createSavedBriefContext();

  await device.session.writeRecords(child.id, { events: [{ ...event, ...changes }] });

  expect(await listBriefs(device.session.database, child)).toMatchObject([{ eventDate }]);
});

describe('with a note whose push has failed', () => {
  async function createPendingNoteContext() {
    const context = await createBriefContext();
    const { device, child } = context;
    const restoreNetwork = dropRequests(device, /^POST .*\/notes$/);
    await device.session.writeRecords(child.id, {
      notes: [buildBehaviourNote('2027-01-31', { text: 'Refused the bus' })],
    });
    await device.runSync();
    return { ...context, restoreNetwork };
  }

  test('the note is pushed before a brief is generated', async () => {
    const { server, device, child, event, restoreNetwork } = await createPendingNoteContext();
    restoreNetwork();

    await generateBrief(device.session, child, { eventId: event.id });

    const [request] = await server.evaluate('aiClient.requests');
    expect(request.data).toContain('Refused the bus');
  });

  test('no narrative is generated while the push fails', async () => {
    const { server, device, child } = await createPendingNoteContext();

    await expect(generateNarrative(device.session, child, LAST_WEEK)).rejects.toThrow(
      'UNREACHABLE',
    );

    expect(await server.evaluate('aiClient.requests')).toEqual([]);
  });
});

test("a member's briefs, drafts and narratives are deleted when they lose an area", async () => {
  const { server, createMember, event } = await createBriefContext();
  const member = await createMember(
    { assistant: 'use', calendar: 'view', insights: 'view', notes: 'view', meds: 'view' },
    { hasAiConsent: true },
  );
  const device = await createDevice(server, member);
  const { database } = device.session;
  const [child] = await listChildren(database);
  const { id } = await generateBrief(device.session, child, { eventId: event.id });
  await generateNarrative(device.session, child, LAST_WEEK);
  await saveDraft(database, getSectionDraftKey({ childId: child.id, id }, 'medications'), {});

  await server.evaluate(
    'executeSql',
    `update memberships set rights = rights || '{"meds": "none"}'`,
  );
  await device.runSync();

  for (const tableName of ['briefs', 'drafts', 'narratives']) {
    expect(await device.listRows(tableName)).toEqual([]);
  }
});

import { endpoints } from '@care/domain/api/endpoints';
import { buildSleepNote } from '@care/domain/test/build-dated-notes';
import { buildEvent } from '@care/domain/test/build-event';
import { listDates } from '@care/domain/time/dates';

import { createChatContext } from './chat-context.ts';

const LAST_WEEK = { startDate: '2027-01-26', endDate: '2027-02-01' };

/** Like `createChatContext`, with the Core plan, an appointment tomorrow and a week of notes. */
export async function createBriefContext(ownerOptions = {}) {
  const context = await createChatContext({ owner: { plan: 'core', ...ownerOptions } });
  const { owner, params, seedRecords } = context;
  const event = buildEvent({ title: 'Paediatrician' });
  await seedRecords('events', [event]);
  await seedRecords(
    'notes',
    listDates(LAST_WEEK).map((date) => buildSleepNote(date, 9)),
  );

  return {
    ...context,
    event,
    seedRecords,
    createBrief: ({ user = owner, ...body } = {}) =>
      user.sendRequest(endpoints.createBrief, { params, body: { eventId: event.id, ...body } }),
    createNarrative: ({ user = owner, ...body } = {}) =>
      user.sendRequest(endpoints.createNarrative, { params, body: { ...LAST_WEEK, ...body } }),
    listBriefs: async (user = owner) =>
      (await user.sendRequest(endpoints.listBriefs, { params })).body.briefs,
    updateBrief: ({ id, content }, changes, user = owner) =>
      user.sendRequest(endpoints.updateBrief, {
        params: { ...params, briefId: id },
        body: { base: content, edited: { ...content, ...changes } },
      }),
    deleteBrief: ({ id }, user = owner) =>
      user.sendRequest(endpoints.deleteBrief, { params: { ...params, briefId: id } }),
  };
}

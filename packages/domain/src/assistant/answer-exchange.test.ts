import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createAnswerExchange } from './answer-exchange.ts';
import {
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
} from '../../test/build-medication.ts';
import { OWNER_RIGHTS } from '../memberships/rights.ts';

const medication = buildMedication();

/** The schedule is 10 mg at 08:00 and 20:00. Each dose occurred on 2 February at its `time`. */
function createReply(...doses) {
  const output = {
    reply: 'Noted.',
    notes: [],
    citedIds: [],
    doses: doses.map(({ time, ...fields }) => ({
      medicationId: medication.id,
      status: 'taken',
      occurredAt: { date: '2027-02-02', time },
      scheduledTime: null,
      statedDose: null,
      ...fields,
    })),
  };
  const sources = {
    child: { timeZone: 'America/Toronto', rights: OWNER_RIGHTS, archived: false },
    medicationRecords: buildMedicationRecords({
      medications: [medication],
      schedules: [buildSchedule(medication, { times: ['08:00', '20:00'] })],
    }),
    citations: new Map(),
  };
  const message = { now: new Date('2027-02-03T12:00:00Z'), generateId: randomUUID };
  return createAnswerExchange(output, sources, message).assistantMessage;
}

test('one dose given at two times keeps both proposals', () => {
  expect(createReply({ time: '07:30' }, { time: '08:15' }).doseProposals).toHaveLength(2);
});

test('a skipped proposal does not replace a taken one', () => {
  const reply = createReply({ time: '08:00' }, { time: '08:00', status: 'skipped' });

  expect(reply.doseProposals).toMatchObject([{ status: 'taken' }, { status: 'skipped' }]);
});

test.each([
  ['one dose given at two times', [{ time: '07:30' }, { time: '08:15' }]],
  ['more than the scheduled amount', [{ time: '08:00', statedDose: 20 }]],
])('%s offers the poison centre', (_, doses) => {
  expect(createReply(...doses).emergencyServices).toEqual(['emergency', 'poisonCentre']);
});

test.each([
  ["both of the day's doses", [{ time: '08:00' }, { time: '20:00' }]],
  ['a dose that the model repeats', [{ time: '08:00' }, { time: '08:00' }]],
  ['less than the scheduled amount', [{ time: '08:00', statedDose: 5 }]],
])('offers no emergency service for %s', (_, doses) => {
  expect(createReply(...doses).emergencyServices).toEqual([]);
});

test('the reply says how to record a dose of another amount', () => {
  expect(createReply({ time: '08:00', statedDose: 5 }).content).toContain('Record it on Home');
});

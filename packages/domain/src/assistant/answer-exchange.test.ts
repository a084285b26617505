import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createAnswerExchange } from './answer-exchange.ts';
import {
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
} from '../../test/build-medication.ts';
import { OWNER_RIGHTS } from '../memberships/rights.ts';

const medication = buildMedication();

/** The schedule is 10 mg at 08:00 and 20:00. */
function createReply(outputFields, text = 'An update') {
  const output = { reply: 'Noted.', notes: [], doses: [], citedIds: [], ...outputFields };
  const sources = {
    child: { timeZone: 'America/Toronto', rights: OWNER_RIGHTS, archived: false },
    medicationRecords: buildMedicationRecords({
      medications: [medication],
      schedules: [buildSchedule(medication, { times: ['08:00', '20:00'] })],
    }),
    citations: new Map(),
  };
  const message = { text, now: new Date('2027-02-03T12:00:00Z'), generateId: randomUUID };
  return createAnswerExchange(output, sources, message).assistantMessage;
}

/** The dose occurred on 2 February at `time`. */
function buildDose({ time, ...fields }) {
  return {
    medicationId: medication.id,
    status: 'taken',
    occurredAt: { date: '2027-02-02', time },
    scheduledTime: null,
    statedDose: null,
    ...fields,
  };
}

function createDoseReply(...doses) {
  return createReply({ doses: doses.map(buildDose) });
}

test('one dose given at two times keeps both proposals', () => {
  expect(createDoseReply({ time: '07:30' }, { time: '08:15' }).doseProposals).toHaveLength(2);
});

test('a skipped proposal does not replace a taken one', () => {
  const reply = createDoseReply({ time: '08:00' }, { time: '08:00', status: 'skipped' });

  expect(reply.doseProposals).toMatchObject([{ status: 'taken' }, { status: 'skipped' }]);
});

test.each([
  ['one dose given at two times', [{ time: '07:30' }, { time: '08:15' }]],
  ['more than the scheduled amount', [{ time: '08:00', statedDose: 20 }]],
])('%s offers the poison centre', (_, doses) => {
  expect(createDoseReply(...doses).emergencyServices).toEqual(['emergency', 'poisonCentre']);
});

test.each([
  ["both of the day's doses", [{ time: '08:00' }, { time: '20:00' }]],
  ['a dose that the model repeats', [{ time: '08:00' }, { time: '08:00' }]],
  ['less than the scheduled amount', [{ time: '08:00', statedDose: 5 }]],
])('offers no emergency service for %s', (_, doses) => {
  expect(createDoseReply(...doses).emergencyServices).toEqual([]);
});

test('the reply says how to record a dose of another amount', () => {
  expect(createDoseReply({ time: '08:00', statedDose: 5 }).content).toContain('Record it on Home');
});

describe('an emergency that the model reports', () => {
  test('offers 911 and the service of its kind', () => {
    const reply = createReply({ emergencyKinds: ['suicideRisk'] });

    expect(reply.emergencyServices).toEqual(['emergency', 'crisisHelpline']);
  });

  test("omits the model's text", () => {
    const reply = createReply({ emergencyKinds: ['poisoning'], reply: 'Give him milk.' });

    expect(reply.content).not.toContain('milk');
  });

  test("proposes the user's text as a note", () => {
    const text = "I've been shaking him and nothing";

    const reply = createReply({ emergencyKinds: ['immediateDanger'] }, text);

    expect(reply.noteProposals).toMatchObject([{ text }]);
  });

  test('keeps the dose proposals', () => {
    const doses = [buildDose({ time: '08:00' })];

    expect(createReply({ emergencyKinds: ['poisoning'], doses }).doseProposals).toHaveLength(1);
  });

  test.each(['immediateDanger', 'poisoning'])(
    'as %s offers the poison centre once for an excess dose',
    (kind) => {
      const doses = [buildDose({ time: '08:00', statedDose: 20 })];

      const reply = createReply({ emergencyKinds: [kind], doses });

      expect(reply.emergencyServices).toEqual(['emergency', 'poisonCentre']);
    },
  );
});

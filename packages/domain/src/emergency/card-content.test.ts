import { expect, test } from 'vitest';

import { getCardContent } from './card-content.ts';
import { renderCardPage } from './card-page.ts';
import { EMPTY_EMERGENCY_CARD } from './emergency-card.ts';
import {
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
  buildStop,
} from '../../test/build-medication.ts';
import { OWNER_RIGHTS } from '../memberships/rights.ts';

const today = '2027-02-10';
const medication = buildMedication();

function buildContent({ child, ...records } = {}) {
  return getCardContent(
    {
      name: 'Maya',
      birthDate: null,
      diagnoses: [],
      emergencyCard: null,
      rights: OWNER_RIGHTS,
      ...child,
    },
    buildMedicationRecords(records),
    today,
  );
}

function getMedicationsText(options) {
  const { sections } = buildContent({ medications: [medication], ...options });
  return sections.find(({ name }) => name === 'medications').text;
}

test('shows the age and the diagnoses', () => {
  const content = buildContent({
    child: { birthDate: '2018-09-02', diagnoses: ['Autism', 'ADHD'] },
  });

  expect(content.profileLines).toEqual(['8 years old, born Sep 2, 2018', 'Autism, ADHD']);
});

test('an unwritten card does not claim that there are no allergies', () => {
  expect(buildContent().sections).toEqual([
    { name: 'allergies', text: 'Not filled in' },
    { name: 'medications', text: 'None recorded' },
  ]);
});

test("a titrated medication shows today's dose", () => {
  const schedules = [
    buildSchedule(medication),
    buildSchedule(medication, { effectiveDate: '2027-02-08', dose: 15 }),
    buildSchedule(medication, { effectiveDate: '2027-02-22', dose: 20 }),
  ];

  expect(getMedicationsText({ schedules })).toBe('Biphentin 15 mg · Every day at 8:00 a.m.');
});

test('a stopped medication is not listed', () => {
  expect(getMedicationsText({ stops: [buildStop(medication)] })).toBe('None recorded');
});

test('without meds:view, the card says that medications are not shown', () => {
  const child = { rights: { ...OWNER_RIGHTS, meds: 'none' } };

  expect(getMedicationsText({ child })).toBe('Not shown here. Ask a parent or guardian.');
});

test('markup in any field stays text on the printed card', () => {
  const markup = '<b>hi</b>';
  const contacts = [{ name: markup, relationship: markup, phoneNumber: '911' }];
  const emergencyCard = { ...EMPTY_EMERGENCY_CARD, allergies: markup, contacts };
  const content = buildContent({ child: { name: markup, diagnoses: [markup], emergencyCard } });

  const { html } = renderCardPage(content, { photoUri: null, today });

  expect(html).toContain('&lt;b&gt;hi&lt;/b&gt;');
  expect(html).not.toContain(markup);
});

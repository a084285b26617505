import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { requireSuccess } from '@care/dev-server/api-user';
import { uploadDocument } from '@care/dev-server/uploads';
import { endpoints } from '@care/domain/api/endpoints';
import { buildBehaviourNote } from '@care/domain/test/build-dated-notes';
import { buildFileContent } from '@care/domain/test/build-file';
import { buildMeasurement } from '@care/domain/test/build-measurement';
import { buildDoseLog, buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { listDates } from '@care/domain/time/dates';
import { isHiddenFromAccessibility, render, screen, waitFor } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { createSavedBriefContext } from './briefs.ts';
import { renderApp } from './render-app.tsx';
import { EXPECTED_TEXTS_BY_URL, getPathname, resolveUrl } from './route-visits.ts';
import { createTestContext } from './test-context.ts';
import { createDevice } from './test-device.ts';
import { Icon } from '../src/ui/icon.tsx';

const ALL_ROUTES_TIMEOUT_MS = 600_000;

const ENTRY_ROUTES = [
  { url: '/welcome', expectedText: 'Where do you live?', prepareDevice: () => {} },
  {
    url: '/sign-in',
    expectedText: 'Send code',
    prepareDevice: ({ sessionManager }) =>
      sessionManager.saveEligibility({ birthDate: '1988-04-12', region: 'CA-ON' }),
  },
  {
    url: '/get-started',
    expectedText: 'Tell us about your child',
    prepareDevice: (device, newUser) => device.signIn(newUser),
  },
];

function listRoutePathnames() {
  return readdirSync(join(__dirname, '../src/app'), { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path.replaceAll('\\', '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);
}

function isControl({ type, props }) {
  return type === 'TextInput' || Boolean(props.onClick ?? props.onPress ?? props.onChange);
}

function getAccessibleName(node) {
  if (typeof node === 'string') return node.trim();
  if (isHiddenFromAccessibility(node)) return '';
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return label ?? node.children.map(getAccessibleName).join('');
}

/** Returns the role, or else the type, of each control on the screen that has no accessible name. */
function listUnnamedControls() {
  return screen.container
    .queryAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control) && !getAccessibleName(control))
    .map(({ type, props }) => props.role ?? type);
}

/** Returns the owner's device, with a record for each route, and the routes' parameters. */
async function createRouteContext() {
  const { owner, child, device, event, brief, createMember } = await createSavedBriefContext();
  const dates = listDates({ startDate: '2027-01-10', endDate: '2027-01-30' });
  const notes = dates.map((date) => buildBehaviourNote(date));
  const medication = buildMedication();
  const doseLog = buildDoseLog(medication);
  await owner.seedRecords('notes', child.id, notes);
  await owner.seedRecords('measurements', child.id, [
    buildMeasurement(),
    buildMeasurement({ measuredDate: '2027-01-01' }),
  ]);
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('medicationSchedules', child.id, [
    buildSchedule(medication, { frequency: 'schoolDays', times: ['08:00', '12:00'] }),
  ]);
  await owner.seedRecords('doseLogs', child.id, [doseLog]);
  const { assistantMessage } = requireSuccess(
    await owner.sendRequest(endpoints.sendChatMessage, {
      params: { childId: child.id },
      body: { text: 'slept badly' },
    }),
  );

  const params = {
    childId: child.id,
    briefId: brief.id,
    eventId: event.id,
    noteId: notes[0].id,
    medicationId: medication.id,
    doseLogId: doseLog.id,
    scheduledDate: doseLog.scheduledDate,
    scheduledTime: doseLog.scheduledTime,
    messageId: assistantMessage.id,
    proposalId: assistantMessage.noteProposals[0].id,
    documentId: await uploadDocument(owner, child.id, { content: buildFileContent('pdf') }),
    membershipId: (await createMember({ notes: 'view' })).membershipId,
  };
  await device.runSync();
  return { device, params };
}

test('these tests visit every route file', () => {
  const visitedUrls = [
    ...Object.keys(EXPECTED_TEXTS_BY_URL),
    ...ENTRY_ROUTES.map(({ url }) => url),
  ];

  expect(visitedUrls.map(getPathname).sort()).toEqual(listRoutePathnames().sort());
});

test('a button with only an icon counts as unnamed', async () => {
  await render(
    <Pressable role="button">
      <Icon name="close" />
    </Pressable>,
  );

  expect(listUnnamedControls()).toEqual(['button']);
});

test.each(ENTRY_ROUTES)(
  'every control on $url has an accessible name',
  async ({ url, expectedText, prepareDevice }) => {
    const { server, createUser } = await createTestContext();
    const device = await createDevice(server);
    await prepareDevice(device, await createUser());

    await renderApp(device, url);

    await screen.findByText(expectedText);
    expect(listUnnamedControls()).toEqual([]);
  },
);

test(
  "every control on an owner's routes has an accessible name",
  async () => {
    const { device, params } = await createRouteContext();
    const unnamedControls = [];

    for (const [url, expectedText] of Object.entries(EXPECTED_TEXTS_BY_URL)) {
      await renderApp(device, resolveUrl(url, params));
      await screen.findAllByText(expectedText);
      await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
      unnamedControls.push(...listUnnamedControls().map((control) => `${url}: ${control}`));
    }

    expect(unnamedControls).toEqual([]);
  },
  ALL_ROUTES_TIMEOUT_MS,
);

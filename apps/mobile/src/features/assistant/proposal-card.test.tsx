import { buildDoseLog, buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { fireEvent, screen } from '@testing-library/react-native';

import { listChatMessages } from './queries.ts';
import { openChat, relaunchChat, SEND_REQUEST_PATTERN, sendMessage } from '../../../test/chat.ts';
import { pressButton, typeText } from '../../../test/interactions.ts';
import { interceptRequests } from '../../../test/network-faults.ts';
import { selectChild } from '../../session/account-context.ts';

describe('note proposals', () => {
  test('four taps on Save write two notes', async () => {
    const { device, child } = await openChat();
    await sendMessage('slept badly, grumpy at breakfast');

    for (const name of ['sleep note', 'mood note']) {
      const saveButton = await screen.findByRole('button', {
        name: `Save ${name}`,
        disabled: false,
      });
      await fireEvent.press(saveButton);
      await fireEvent.press(saveButton);
      await screen.findByRole('button', { name: `Open ${name}` });
    }

    expect(await device.listRecords('notes', child.id)).toHaveLength(2);
  });

  test('Edit saves the changed note in place of the proposal', async () => {
    const { device, child } = await openChat();
    await sendMessage('slept badly');

    await pressButton('Edit sleep note');
    await typeText('What happened?', 'Woke twice');
    await pressButton('Save');

    expect(await screen.findByText('Saved to notes')).toBeVisible();
    expect(await device.listRecords('notes', child.id)).toMatchObject([
      { text: 'Woke twice', source: 'assistant' },
    ]);
  });

  test('after an offline restart, a discarded card stays discarded and an unsaved one saves', async () => {
    const { device, child } = await openChat();
    await sendMessage('slept badly, grumpy at breakfast');
    await pressButton('Discard mood note');
    await screen.findByText('Discarded');

    device.setOnline(false);
    await relaunchChat(device);
    await pressButton('Save sleep note');

    await screen.findByText('Saved to notes');
    expect(screen.getByText('Discarded')).toBeVisible();
    expect(await device.listRecords('notes', child.id)).toMatchObject([{ category: 'sleep' }]);
  });

  test('a reply that arrives after a child switch saves to the first child', async () => {
    const { device, owner, child } = await openChat();
    const sibling = await owner.createChild({ name: 'Theo' });
    await device.runSync();
    interceptRequests(device, SEND_REQUEST_PATTERN, async (sendRequest) => {
      await selectChild(device.session, sibling.id);
      return sendRequest();
    });

    await sendMessage('slept badly');
    await pressButton('Save sleep note');

    await screen.findByText('Saved to notes');
    expect(await device.listRecords('notes', child.id)).toHaveLength(1);
    expect(await device.listRecords('notes', sibling.id)).toEqual([]);
  });
});

describe('dose proposals', () => {
  const medication = buildMedication({ name: 'Melatonin', startDate: '2027-02-01' });

  /** It is 20:30 on 1 February, and melatonin is scheduled at 19:30. */
  async function proposeDose(doseLogs = []) {
    const context = await openChat({
      now: '2027-02-02T01:30:00Z',
      async seedRecords({ owner, child }) {
        await owner.seedRecords('medications', child.id, [medication]);
        await owner.seedRecords('medicationSchedules', child.id, [
          buildSchedule(medication, { dose: 3, times: ['19:30'] }),
        ]);
        await owner.seedRecords('doseLogs', child.id, doseLogs);
      },
    });
    const dose = {
      medicationId: medication.id,
      status: 'taken',
      occurredAt: { date: '2027-02-01', time: '20:00' },
    };
    await context.server.evaluate('aiClient.queueResults', {
      status: 'completed',
      output: { reply: 'Check this dose.', notes: [], doses: [dose], citedIds: [] },
    });
    await sendMessage('Gave melatonin at 8');
    return context;
  }

  test('Save records the scheduled dose at the stated time', async () => {
    const { device, child } = await proposeDose();

    await pressButton('Save Melatonin dose');

    expect(await screen.findByText('Given by Dana at 8:00 p.m.')).toBeVisible();
    expect(await device.listRecords('doseLogs', child.id)).toMatchObject([
      { scheduledDate: '2027-02-01', scheduledTime: '19:30', dose: 3 },
    ]);
  });

  test('Save keeps the correction of another device that saved the same proposal', async () => {
    const { device, owner, child } = await proposeDose();
    await screen.findByRole('button', { name: 'Save Melatonin dose', disabled: false });
    const [reply] = await listChatMessages(device.session.database, child.id, 1);
    device.setOnline(false);
    await owner.seedRecords('doseLogs', child.id, [
      buildDoseLog(medication, { id: reply.doseProposals[0].id, scheduledTime: '19:30', dose: 6 }),
    ]);

    await pressButton('Save Melatonin dose');
    await screen.findByText('Given by Dana at 8:00 p.m.');
    device.setOnline(true);
    await device.runSync();

    expect(await device.listRecords('doseLogs', child.id)).toMatchObject([
      { dose: 6, isPending: false },
    ]);
  });

  test('the card shows an existing log of its dose before any tap', async () => {
    await proposeDose([buildDoseLog(medication, { scheduledTime: '19:30' })]);

    expect(await screen.findByText('Already given')).toBeVisible();
  });

  test('Save asks first if the dose is already recorded', async () => {
    const { device, child } = await proposeDose([
      buildDoseLog(medication, { scheduledTime: '19:30' }),
    ]);

    await pressButton('Save Melatonin dose');
    await pressButton("Don't record");

    await screen.findByRole('button', { name: 'Save Melatonin dose', disabled: false });
    expect(await device.listRecords('doseLogs', child.id)).toHaveLength(1);
  });
});

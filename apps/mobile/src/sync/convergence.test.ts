import { buildNote } from '@care/domain/test/build-note';
import { DAY_MS, MINUTE_MS } from '@care/domain/time/durations';
import * as fc from 'fast-check';

import { findStoredRecord } from './stored-records.ts';
import { runCleanups } from '../../test/cleanups.ts';
import { createTestContext } from '../../test/test-context.ts';
import { createDevice } from '../../test/test-device.ts';
import { listUnsavedWrites } from '../features/sync-status/use-unsaved-writes.ts';

const deviceIndex = fc.nat(2);
const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('write'),
      deviceIndex,
      noteIndex: fc.nat(2),
      isDeletion: fc.nat(5).map((value) => value === 0),
    }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('sync'), deviceIndex }) },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('setNetwork'),
      deviceIndex,
      networkState: fc.constantFrom('online', 'offline', 'losingResponses'),
    }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('restart'), deviceIndex }) },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('shiftClock'),
      deviceIndex,
      shiftMs: fc.constantFrom(-DAY_MS, -2 * MINUTE_MS, 2 * MINUTE_MS, DAY_MS),
    }),
  },
);

/** Three devices that edit three notes. Each write has a unique text. */
class Scenario {
  notes = [buildNote(), buildNote(), buildNote()];
  writeCount = 0;
  /** The written texts, less those that a device has held and then edited or deleted. */
  unreplacedTexts = new Set();

  async start() {
    const { server, owner, child, createMember } = await createTestContext();
    await owner.seedRecords('notes', child.id, this.notes.slice(1));
    const users = [owner, owner, await createMember({ notes: 'edit' })];
    Object.assign(this, {
      owner,
      child,
      devices: await Promise.all(users.map((user) => createDevice(server, user))),
    });
    for (const device of this.devices) this.setNetworkState(device, 'online');
  }

  setNetworkState(device, networkState) {
    device.services.network.interceptRequest = async (request, sendRequest) => {
      const response = await sendRequest();
      const isPush = /^POST .*\/notes$/.test(request);
      if (isPush && networkState === 'losingResponses') throw new TypeError('Connection reset');
      return response;
    };
    device.setOnline(networkState !== 'offline');
  }

  async writeNote({ deviceIndex, noteIndex, isDeletion }) {
    const { session } = this.devices[deviceIndex];
    const key = { childId: this.child.id, collection: 'notes' };
    const baseRecord = await findStoredRecord(session.database, key, this.notes[noteIndex].id);
    // The first device creates the first note.
    if (!baseRecord && deviceIndex > 0) return;

    const note = {
      baseRecord,
      ...this.notes[noteIndex],
      text: `write ${this.writeCount++}`,
      deletedAt: isDeletion ? session.clock.getTime().toISOString() : null,
    };
    await session.writeRecords(this.child.id, { notes: [note] });
    this.unreplacedTexts.delete(baseRecord?.text);
    if (!isDeletion) this.unreplacedTexts.add(note.text);
  }

  async runStep(step) {
    const device = this.devices[step.deviceIndex];
    if (step.kind === 'write') await this.writeNote(step);
    if (step.kind === 'sync') await device.runSync();
    if (step.kind === 'setNetwork') this.setNetworkState(device, step.networkState);
    if (step.kind === 'restart') await device.launchApp();
    if (step.kind === 'shiftClock') device.services.deviceClock.advanceTime(step.shiftMs);
  }

  /** The first round pushes every pending write, and the second pulls the result. */
  async syncAllDevices() {
    for (const device of this.devices) this.setNetworkState(device, 'online');
    for (const device of [...this.devices, ...this.devices]) await device.runSync();
  }
}

function checkScenarios(seed, assertOutcome) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }),
    async (steps) => {
      const scenario = new Scenario();
      await scenario.start();
      for (const step of steps) await scenario.runStep(step);
      await scenario.syncAllDevices();
      await assertOutcome(scenario);
      await runCleanups();
    },
  );
  return fc.assert(property, { seed, numRuns: 8, endOnFailure: true });
}

function indexTextsById(notes) {
  return Object.fromEntries(
    notes.filter(({ deletedAt }) => !deletedAt).map(({ id, text }) => [id, text]),
  );
}

test('three devices converge on the server despite lost responses, restarts and clock skew', async () => {
  await checkScenarios(2027, async ({ owner, child, devices }) => {
    const { body } = await owner.pullRecords('notes', child.id);
    for (const device of devices) {
      expect(indexTextsById(await device.listRecords('notes', child.id))).toEqual(
        indexTextsById(body.records),
      );
    }
  });
});

test('a text that no later writer saw stays in its note or in a "Not saved" list', async () => {
  await checkScenarios(2028, async ({ owner, child, devices, unreplacedTexts }) => {
    const { body } = await owner.pullRecords('notes', child.id);
    const unsavedWrites = await Promise.all(
      devices.map(({ session }) => listUnsavedWrites(session.database)),
    );
    const retainedNotes = [...body.records, ...unsavedWrites.flat().map(({ record }) => record)];

    expect(retainedNotes.map(({ text }) => text)).toEqual(
      expect.arrayContaining([...unreplacedTexts]),
    );
  });
});

import { FAKE_INTERACTION_SUMMARY } from '@care/dev-server/fake-interaction-checker';
import { endpoints } from '@care/domain/api/endpoints';
import { buildMedication, buildStop } from '@care/domain/test/build-medication';
import { describe, expect, test } from 'vitest';

import { createTestContext } from '../../../test/test-context.ts';

const NOW = '2027-02-10T17:00:00.000Z';

/** Maya takes Sertraline and Ibuprofen, and no check has run. */
async function createInteractingContext(ibuprofenOverrides = {}) {
  const context = await createTestContext({ now: NOW });
  const { owner, child } = context;
  const sertraline = buildMedication({ name: 'Sertraline' });
  const ibuprofen = buildMedication({ name: 'Ibuprofen', ...ibuprofenOverrides });
  await owner.seedRecords('medications', child.id, [sertraline, ibuprofen]);

  return {
    ...context,
    sertraline,
    ibuprofen,
    checkChild: (user = owner) =>
      user.sendRequest(endpoints.checkChildInteractions, { params: { childId: child.id } }),
    async listRecords(collectionName) {
      const records = await context.pullRecords(collectionName);
      return records.filter(({ deletedAt }) => deletedAt === null);
    },
  };
}

describe('checking names', () => {
  function checkNames(user, medicationNames) {
    return user.sendRequest(endpoints.checkInteractions, { body: { medicationNames } });
  }

  test('returns the pairs and the unrecognized names', async () => {
    const { owner } = await createTestContext();

    const response = await checkNames(owner, ['Sertraline', 'Mystery syrup', 'Ibuprofen']);

    expect(response.body).toEqual({
      pairs: [
        { a: 'Sertraline', b: 'Ibuprofen', severity: 'caution', summary: FAKE_INTERACTION_SUMMARY },
      ],
      unrecognizedNames: ['Mystery syrup'],
    });
  });

  test('rejects 51 names', async () => {
    const { owner } = await createTestContext();

    const response = await checkNames(owner, Array(51).fill('Ibuprofen'));

    expect(response.body.errorCode).toBe('INVALID_REQUEST');
  });

  test('reports a failing checker as INTERACTION_CHECK_UNAVAILABLE', async () => {
    const { owner, interactionChecker } = await createTestContext();
    interactionChecker.setAvailable(false);

    const response = await checkNames(owner, ['Ibuprofen']);

    expect(response.body.errorCode).toBe('INTERACTION_CHECK_UNAVAILABLE');
  });
});

describe('checking a child', () => {
  test('stores a flag for each pair', async () => {
    const { checkChild, listRecords, sertraline, ibuprofen } = await createInteractingContext();

    await checkChild();

    expect(await listRecords('interactionFlags')).toMatchObject([
      { medicationId: ibuprofen.id, otherMedicationId: sertraline.id, severity: 'caution' },
    ]);
  });

  test('stores which names it recognized', async () => {
    const { checkChild, listRecords } = await createInteractingContext({ name: 'Mystery syrup' });

    await checkChild();

    const [check] = await listRecords('interactionChecks');
    expect(check.checkedMedications).toMatchObject([
      { name: 'Mystery syrup', isRecognized: false },
      { name: 'Sertraline', isRecognized: true },
    ]);
  });

  test('includes a medication that starts in the future', async () => {
    const { checkChild } = await createInteractingContext({ startDate: '2027-03-01' });

    expect((await checkChild()).body.pairs).toHaveLength(1);
  });

  test('omits a medication that has ended', async () => {
    const { checkChild } = await createInteractingContext({ endDate: '2027-02-09' });

    expect((await checkChild()).body.pairs).toEqual([]);
  });

  test('reports the medications past the first 50 as unchecked', async () => {
    const { owner, child, checkChild } = await createInteractingContext();
    const medications = Array.from({ length: 49 }, () => buildMedication({ name: 'Abilify' }));
    await owner.seedRecords('medications', child.id, medications);

    expect((await checkChild()).body.unrecognizedNames).toEqual(['Sertraline']);
  });

  test('repeating a check on the same day writes nothing', async () => {
    const { checkChild, listRecords } = await createInteractingContext();
    await checkChild();
    const firstChecks = await listRecords('interactionChecks');

    await checkChild();

    expect(await listRecords('interactionChecks')).toEqual(firstChecks);
  });

  test('repeating a check on the next day updates checkedAt', async () => {
    const { checkChild, listRecords, clock } = await createInteractingContext();
    await checkChild();
    clock.setTime('2027-02-11T17:00:00.000Z');

    await checkChild();

    expect(await listRecords('interactionChecks')).toMatchObject([
      { checkedAt: expect.stringContaining('2027-02-11') },
    ]);
  });

  test('concurrent checks store one flag', async () => {
    const { checkChild, listRecords } = await createInteractingContext();

    await Promise.all([checkChild(), checkChild(), checkChild()]);

    expect(await listRecords('interactionFlags')).toHaveLength(1);
  });

  test('a failing check keeps the stored flags', async () => {
    const { checkChild, listRecords, interactionChecker } = await createInteractingContext();
    await checkChild();
    interactionChecker.setAvailable(false);

    await checkChild();

    expect(await listRecords('interactionFlags')).toHaveLength(1);
  });

  test('a member with meds:view gets the result and stores nothing', async () => {
    const { checkChild, listRecords, createMember } = await createInteractingContext();

    const response = await checkChild(await createMember({ meds: 'view' }));

    expect(response.body.pairs).toHaveLength(1);
    expect(await listRecords('interactionFlags')).toEqual([]);
  });

  test('rejects a member without meds:view', async () => {
    const { checkChild, createMember } = await createInteractingContext();

    const response = await checkChild(await createMember({ notes: 'edit' }));

    expect(response.statusCode).toBe(403);
  });
});

describe('after a push, without a request for a check', () => {
  test('a new medication is flagged', async () => {
    const { runQueuedJobs, listRecords } = await createInteractingContext();

    await runQueuedJobs();

    expect(await listRecords('interactionFlags')).toHaveLength(1);
  });

  test('a rename removes the flag', async () => {
    const { owner, child, ibuprofen, runQueuedJobs, listRecords } =
      await createInteractingContext();
    await runQueuedJobs();

    await owner.seedRecords('medications', child.id, [
      { ...ibuprofen, name: 'Tylenol', updatedAt: NOW },
    ]);
    await runQueuedJobs();

    expect(await listRecords('interactionFlags')).toEqual([]);
  });

  test('a stop removes the flag', async () => {
    const { owner, child, ibuprofen, runQueuedJobs, listRecords } =
      await createInteractingContext();
    await runQueuedJobs();

    await owner.seedRecords('medicationStops', child.id, [buildStop(ibuprofen)]);
    await runQueuedJobs();

    expect(await listRecords('interactionFlags')).toEqual([]);
  });

  test('a restart restores the flag', async () => {
    const { owner, child, ibuprofen, runQueuedJobs, listRecords } =
      await createInteractingContext();
    const stop = buildStop(ibuprofen);
    await owner.seedRecords('medicationStops', child.id, [stop]);
    await runQueuedJobs();

    await owner.seedRecords('medicationStops', child.id, [
      { ...stop, endDate: '2027-02-09', updatedAt: NOW },
    ]);
    await runQueuedJobs();

    expect(await listRecords('interactionFlags')).toHaveLength(1);
  });
});

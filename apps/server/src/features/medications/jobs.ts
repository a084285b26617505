import { EMERGENCY_NUMBERS } from '@care/domain/emergency/emergency-numbers';
import { hasRight } from '@care/domain/memberships/rights';
import { sql } from 'kysely';

import type { ServerJob } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type { ChildAccess } from '../../database/tables/children.ts';
import { notifyUsers } from '../../notifications/notify-users.ts';

const { poisonCentre } = EMERGENCY_NUMBERS;

const changeTitles = {
  schedule: 'A dose or schedule changed',
  stop: 'A medication is being stopped',
  restart: 'A medication is being restarted',
  schoolBreak: 'School-day doses changed',
};

export interface MedicationChangePayload {
  childId: string;
  changedBy: string;
  kind: keyof typeof changeTitles;
  /** Null for a school break. */
  medicationId: string | null;
}

interface DuplicateDosePayload {
  childId: string;
  date: string;
  doseLogIds: string[];
  recorderIds: (string | null)[];
}

function listChildAccess(database: Database, childId: string): Promise<ChildAccess[]> {
  return database.selectFrom('childAccess').selectAll().where('childId', '=', childId).execute();
}

/** Lists the users who give doses, and the viewers whose devices hold local reminders. */
async function listChangeRecipientIds(database: Database, childId: string): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select user_id from child_access where child_id = ${childId} and has_right(rights, 'meds', 'log')
    union
    select user_id from reminder_recipients where child_id = ${childId}
  `.execute(database);
  return rows.map(({ userId }) => userId);
}

/** A closed app can keep its stale local reminders, so the other users get a visible push. */
export const notifyMedicationChangeJob: ServerJob<MedicationChangePayload> = {
  name: 'notifyMedicationChange',
  workerPool: 'notifications',
  async run({ database }, { childId, changedBy, kind, medicationId }) {
    await database.transaction().execute(async (transaction) => {
      const recipientIds = await listChangeRecipientIds(transaction, childId);
      const userIds = recipientIds.filter((userId) => userId !== changedBy);

      await notifyUsers(transaction, userIds, {
        title: changeTitles[kind],
        body: 'Open the app to see the change before the next dose.',
        channel: 'doses',
        target: {
          childId,
          route: medicationId ? `/medication?medicationId=${medicationId}` : '/school-breaks',
        },
      });
    });
  },
};

/** Alerts the owner and the recorders who still have access, once for each new log involved. */
export const notifyDuplicateDoseJob: ServerJob<DuplicateDosePayload> = {
  name: 'notifyDuplicateDose',
  workerPool: 'notifications',
  async run({ database }, { childId, date, doseLogIds, recorderIds }) {
    await database.transaction().execute(async (transaction) => {
      const { rows: newAlerts } = await sql`
        insert into duplicate_dose_alerts (child_id, dose_log_id)
        select child_id, id from dose_logs where child_id = ${childId} and id = any(${doseLogIds})
        order by id on conflict do nothing returning dose_log_id
      `.execute(transaction);
      if (newAlerts.length === 0) return;

      const userIds = (await listChildAccess(transaction, childId))
        .filter(({ userId, isOwner }) => isOwner || recorderIds.includes(userId))
        .filter(({ rights }) => hasRight(rights, 'meds', 'view'))
        .map(({ userId }) => userId);

      await notifyUsers(transaction, userIds, {
        title: 'Possible double dose',
        body: `A dose was recorded twice. If it was given twice, call the ${poisonCentre.name} at ${poisonCentre.displayNumber}.`,
        channel: 'doses',
        target: { childId, route: `/dose-history?date=${date}` },
      });
    });
  },
};

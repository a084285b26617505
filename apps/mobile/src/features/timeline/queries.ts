import type { Child } from '@care/domain/children/child';
import { listMedicationChanges } from '@care/domain/medications/medication-changes';
import { buildTimeline, type TimelineYear } from '@care/domain/timeline/timeline';

import type { Database } from '../../database/database.ts';
import { listRecords } from '../../database/records.ts';
import { loadMedicationRecords } from '../medications/queries.ts';

/** The database holds only the areas that the user may view, so the timeline does too. */
export async function loadTimeline(
  database: Database,
  child: Child,
  today: string,
): Promise<TimelineYear[]> {
  return buildTimeline({
    milestones: await listRecords(database, 'notes', child.id, (query) =>
      query.where('isMilestone', '=', 1).orderBy('occurredAt', 'desc'),
    ),
    medicationChanges: listMedicationChanges(await loadMedicationRecords(database, child)),
    birthDate: child.birthDate,
    today,
  });
}

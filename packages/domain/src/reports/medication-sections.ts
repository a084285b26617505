import { html, type Html } from './html.ts';
import type { ReportData } from './report-data.ts';
import { formatUsage, type MedicationUsage } from '../insights/medication-insights.ts';
import { getCurrentSchedule } from '../medications/effective-schedules.ts';
import { formatDosage } from '../medications/labels.ts';
import {
  formatMedicationChange,
  listMedicationChanges,
} from '../medications/medication-changes.ts';
import { getNextActiveDate } from '../medications/medication-status.ts';
import type { DateRange } from '../time/dates.ts';
import { formatDate } from '../time/format.ts';

type MedicationData = NonNullable<ReportData['medications']>;

/** Returns null for a stopped medication that was not used in the range. */
function renderRow(usage: MedicationUsage, data: MedicationData, today: string): Html | null {
  const { medication } = usage;
  const usageText = formatUsage(usage);
  const activeDate = getNextActiveDate(medication, data.stops, today);
  if (activeDate === null && usageText === null) return null;

  const schedule = activeDate && getCurrentSchedule(medication, data.schedules, activeDate);
  const statusParts = [
    activeDate === null && 'Stopped',
    activeDate !== null && activeDate > today && `From ${formatDate(activeDate)}`,
    schedule && formatDosage(schedule),
    schedule && schedule.strength && `Strength: ${schedule.strength}`,
  ];
  return html`<tr>
    <td><strong>${medication.name}</strong></td>
    <td>${statusParts.filter(Boolean).join(' · ')}</td>
    <td>${usageText ?? 'No doses recorded'}</td>
  </tr>`;
}

/** Continues past the end of `range`, so that the changes always explain the "Now" column. */
function listChangeTexts(data: MedicationData, range: DateRange, today: string): string[] {
  const medications = data.usages.map(({ medication }) => medication);
  return listMedicationChanges({ ...data, medications })
    .filter(({ date }) => date >= range.startDate)
    .map((change) => {
      const text = `${formatDate(change.date)}: ${formatMedicationChange(change)}`;
      return change.date > today ? `Planned for ${text}` : text;
    });
}

export function renderMedicationSections(
  data: MedicationData,
  range: DateRange,
  today: string,
): Html {
  const rows = data.usages.flatMap((usage) => renderRow(usage, data, today) ?? []);
  const table = html`<table>
    <thead>
      <tr>
        <th>Name</th>
        <th>Now</th>
        <th>Adherence in this period</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
  const changeItems = listChangeTexts(data, range, today).map((text) => html`<li>${text}</li>`);

  return html`<h2>Current medications and changes</h2>
    ${rows.length > 0 ? table : html`<p>No current medications recorded.</p>`}
    ${
      changeItems.length > 0
        ? html`<ul>
            ${changeItems}
          </ul>`
        : html`<p>No changes recorded in this period.</p>`
    }`;
}

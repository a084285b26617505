import type { CareSummary } from './care-summary.ts';
import { listDetails, type SummaryEntry, type SummarySection } from './summary-section.ts';
import { DISCLAIMER } from '../legal/disclaimer.ts';
import { html, renderMultilineText, type Html } from '../reports/html.ts';
import { renderPage, type PrintablePage } from '../reports/page.ts';
import { formatDate, formatTime, formatWeekdayAndDate, getTimeZoneLabel } from '../time/format.ts';
import { getLocalDate, getLocalDateTime } from '../time/time-zones.ts';

const styles = html`<style>
  table {
    table-layout: fixed;
  }
  th {
    width: 11rem;
    font-weight: normal;
  }
  td:last-child {
    width: 48%;
  }
  .warning {
    color: #b3261e;
    font-weight: bold;
  }
</style>`;

function formatTimestamp(instant: Date | string, timeZone: string): string {
  const { date, time } = getLocalDateTime(instant, timeZone);
  return `${formatDate(date)} at ${formatTime(time)}`;
}

function renderEntry({ date, time, title, details, warning }: SummaryEntry): Html {
  const timeParts = listDetails(date && formatWeekdayAndDate(date), time && formatTime(time));
  return html`<tr>
    <th>${timeParts.join(', ')}</th>
    <td><strong>${title}</strong></td>
    <td>
      ${warning && html`<div class="warning">${warning}</div>`}
      ${details.map((detail) => html`<div>${renderMultilineText(detail)}</div>`)}
    </td>
  </tr>`;
}

function renderSection({ title, entries, emptyText }: SummarySection): Html {
  const content =
    entries.length > 0
      ? html`<table>
          ${entries.map(renderEntry)}
        </table>`
      : html`<p class="secondary">${emptyText}</p>`;
  return html`<h2>${title}</h2>
    ${content}`;
}

/** `lastSyncedAt` tells the reader up to when the other caregivers' records are included. */
export function renderSummaryPage(
  { child, period, areas, sections }: CareSummary,
  lastSyncedAt: string | null,
): PrintablePage {
  const { name, timeZone } = child;
  const heading = `Handoff for ${name}`;
  const subtitleLines = listDetails(
    `The last ${period.hourCount} hours and the next ${period.hourCount}, in ${getTimeZoneLabel(timeZone)}`,
    listDetails(
      `Prepared ${formatTimestamp(period.now, timeZone)}`,
      lastSyncedAt
        ? `Last synced ${formatTimestamp(lastSyncedAt, timeZone)}`
        : 'Syncing had not finished, so records may be missing',
    ).join(' · '),
  );
  const medicationNotice = areas.includes('meds')
    ? "This page doesn't update. Before giving a dose, check that nobody has given it since."
    : 'Medications are not included on this page.';

  return {
    title: `${heading}, ${formatDate(getLocalDate(period.now, timeZone))}`,
    html: renderPage({
      title: heading,
      subtitle: subtitleLines.map((line) => html`<div>${line}</div>`),
      body: [html`<p><strong>${medicationNotice}</strong></p>`, sections.map(renderSection)],
      footer: `From what the family recorded in Child Care Companion. ${DISCLAIMER} In an emergency, call 911.`,
      styles,
    }),
  };
}

import { renderChartSvg } from './chart-svg.ts';
import { html, type Html } from './html.ts';
import { hasValues, type Chart } from '../insights/chart.ts';
import {
  describeBehaviour,
  describeMood,
  describeSleep,
  type FigureText,
} from '../insights/labels.ts';
import type { NoteInsights } from '../insights/note-insights.ts';
import { getInterval } from '../insights/time-series.ts';
import { measurementKindLabels } from '../measurements/labels.ts';
import {
  formatMeasurementInUnit,
  getCommonUnit,
  listSeries,
} from '../measurements/measurement-series.ts';
import type { Measurement } from '../measurements/measurement.ts';
import { MEASUREMENT_KINDS } from '../measurements/units.ts';
import { NOTE_CATEGORIES } from '../notes/care-note.ts';
import { categoryLabels } from '../notes/labels.ts';
import { formatCount } from '../text/format-count.ts';
import type { DateRange } from '../time/dates.ts';
import { formatDate } from '../time/format.ts';

const MAXIMUM_ANTECEDENT_COUNT = 5;

function renderFigure({ headline, detail }: FigureText): Html {
  return html`<p><strong>${headline}</strong>${detail && ` · ${detail}`}</p>`;
}

function renderChartSection(title: string, figure: FigureText, chart: Chart): Html {
  return html`<section>
    <h2>${title}</h2>
    ${renderFigure(figure)} ${hasValues(chart) && renderChartSvg(chart, title)}
  </section>`;
}

export function renderChartSections(notes: NoteInsights, range: DateRange): Html[] {
  const interval = getInterval(range);
  return [
    renderChartSection(`Sleep by ${interval}`, describeSleep(notes.statistics), notes.sleepChart),
    renderChartSection(`Mood by ${interval}`, describeMood(notes.statistics), notes.moodChart),
  ];
}

export function renderBehaviourSection({ behaviour, statistics }: NoteInsights): Html {
  const antecedents = behaviour.antecedentCounts
    .slice(0, MAXIMUM_ANTECEDENT_COUNT)
    .map(({ antecedent, count }) => `${antecedent} (${count})`);
  const categories = NOTE_CATEGORIES.map(
    (category) => `${categoryLabels[category]} (${statistics.categoryCounts[category]})`,
  );
  const recordedDays = formatCount(statistics.recordedDayCount, 'day');

  return html`<section>
    <h2>Behaviour</h2>
    ${renderFigure(describeBehaviour(behaviour))}
    ${antecedents.length > 0 && html`<p>Most noted triggers: ${antecedents.join(', ')}</p>`}
    <p class="secondary">All notes, on ${recordedDays}: ${categories.join(', ')}</p>
  </section>`;
}

/** Shows the latest value beside the first one in `range` or, if that is the same, the one before. */
function renderMeasurementRow(series: Measurement[], range: DateRange): Html | null {
  const latest = series.at(-1);
  if (!latest) return null;

  const earlierSeries = series.slice(0, -1);
  const earlier =
    earlierSeries.find(({ measuredDate }) => measuredDate >= range.startDate) ??
    earlierSeries.at(-1);
  const unit = getCommonUnit(series, latest.kind);
  const renderValue = (measurement: Measurement): Html =>
    html`${formatMeasurementInUnit(measurement, unit)}
      <small class="secondary">${formatDate(measurement.measuredDate)}</small>`;

  return html`<tr>
    <td>${measurementKindLabels[latest.kind]}</td>
    <td><strong>${renderValue(latest)}</strong></td>
    <td>${earlier && ['was ', renderValue(earlier)]}</td>
  </tr>`;
}

export function renderMeasurementSection(measurements: Measurement[], range: DateRange): Html {
  const rows = MEASUREMENT_KINDS.map((kind) =>
    renderMeasurementRow(listSeries(measurements, kind), range),
  );
  return html`<section class="wide">
    <h2>Measurements</h2>
    ${
      measurements.length > 0
        ? html`<table>
            ${rows}
          </table>`
        : html`<p>None recorded.</p>`
    }
  </section>`;
}

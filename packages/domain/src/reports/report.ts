import { html, renderMultilineText, type Html } from './html.ts';
import { renderMedicationSections } from './medication-sections.ts';
import {
  renderBehaviourSection,
  renderChartSections,
  renderMeasurementSection,
} from './note-sections.ts';
import { renderPage, type PrintablePage } from './page.ts';
import type { ReportData } from './report-data.ts';
import { AI_FOOTER_TEXT } from '../assistant/ai-report.ts';
import { briefSectionLabels, type BriefContent, type BriefSectionName } from '../briefs/brief.ts';
import { MISSED_DOSE_EXPLANATION } from '../insights/labels.ts';
import { DISCLAIMER } from '../legal/disclaimer.ts';
import { formatAge, formatDate, formatDateRange } from '../time/format.ts';

/** The text of an appointment brief. A blank section is omitted. */
export interface ReportBrief {
  /** For example, "Dr. Osei, Mar 3, 2027". */
  appointmentText: string;
  sections: BriefContent;
}

const styles = html`<style>
  @media print {
    html {
      font-size: 9pt;
      line-height: 1.25;
    }
  }
  h2 {
    margin-top: 0.8rem;
  }
  small {
    font-weight: normal;
    white-space: nowrap;
  }
  .columns {
    display: flex;
    gap: 1.5rem;
  }
  .columns > section {
    flex: 1;
    min-width: 0;
  }
  .columns > .wide {
    flex: 1.8;
  }
  .figures {
    break-inside: avoid;
  }
  svg {
    display: block;
    width: 100%;
    fill: #1f6f6b;
  }
  svg text {
    font-size: 7.5px;
    fill: #566362;
  }
  svg .grid {
    stroke: #d5d0c9;
    stroke-width: 0.5;
  }
  svg .line {
    fill: none;
    stroke: #1f6f6b;
    stroke-width: 1.1;
    stroke-linejoin: round;
  }
</style>`;

function renderTextSection(brief: ReportBrief, name: BriefSectionName): Html | null {
  const text = brief.sections[name];
  if (text.trim() === '') return null;
  return html`<section>
    <h2>${briefSectionLabels[name]}</h2>
    <p>${renderMultilineText(text)}</p>
  </section>`;
}

function renderSubtitle({ child, range, today }: ReportData, brief?: ReportBrief): Html {
  const profileParts = [
    child.birthDate && `Born ${formatDate(child.birthDate)} (${formatAge(child.birthDate, today)})`,
    child.diagnoses.join(', '),
    brief && `For: ${brief.appointmentText}`,
  ];
  return html`<div>
      <strong>Family-reported</strong> · ${formatDateRange(range)} · Prepared ${formatDate(today)}
    </div>
    <div>${profileParts.filter(Boolean).join(' · ')}</div>`;
}

function renderFigures({ range, today, notes, measurements, medications }: ReportData): Html {
  return html`${medications && renderMedicationSections(medications, range, today)}
    <div class="columns figures">${notes && renderChartSections(notes, range)}</div>
    <div class="columns figures">
      ${notes && renderBehaviourSection(notes)}
      ${measurements && renderMeasurementSection(measurements, range)}
    </div>`;
}

/** Renders the figures and, if given, a brief's text. The result suits `PrintService.sharePdf`. */
export function renderReport(data: ReportData, brief?: ReportBrief): PrintablePage {
  const heading = `${brief ? 'Appointment brief' : 'Care report'} for ${data.child.name}`;
  const body = [
    brief && renderTextSection(brief, 'questions'),
    renderFigures(data),
    brief && [
      renderTextSection(brief, 'concerns'),
      renderTextSection(brief, 'changes'),
      renderTextSection(brief, 'medications'),
    ],
  ];
  const footerParts = [
    brief && `${AI_FOOTER_TEXT}. The text sections were drafted by AI for the family to edit.`,
    'The figures are calculated from what the family recorded in Child Care Companion.',
    data.medications && MISSED_DOSE_EXPLANATION,
    DISCLAIMER,
  ];

  return {
    title: `${heading}, ${formatDate(data.today)}`,
    html: renderPage({
      title: heading,
      subtitle: renderSubtitle(data, brief),
      body,
      footer: footerParts.filter(Boolean).join(' '),
      styles,
    }),
  };
}

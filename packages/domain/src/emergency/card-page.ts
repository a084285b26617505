import { cardSectionLabels, type CardContent } from './card-content.ts';
import { EMERGENCY_NUMBERS, EMERGENCY_SERVICES } from './emergency-numbers.ts';
import { html, renderMultilineText, type Html } from '../reports/html.ts';
import { renderPage, type PrintablePage } from '../reports/page.ts';
import { formatDate } from '../time/format.ts';

const styles = html`<style>
  @media print {
    html {
      font-size: 18pt;
      line-height: 1.2;
    }
  }
  h2 {
    margin: 0.55rem 0 0;
  }
  p {
    margin: 0.1rem 0;
  }
  header .secondary {
    color: inherit;
  }
  img {
    float: right;
    width: 7rem;
    height: 7rem;
    margin: 0.7rem 0 0.5rem 1rem;
    border-radius: 0.5rem;
    object-fit: cover;
  }
  footer {
    border: 0;
    margin-top: 0.25rem;
    font-size: 0.75rem;
  }
  footer strong {
    white-space: nowrap;
  }
</style>`;

function renderContacts(contacts: CardContent['contacts']): Html {
  const rows = contacts.map(
    ({ name, relationship, phoneNumber }) =>
      html`<tr>
        <td>${[name, relationship].filter(Boolean).join(', ')}</td>
        <td><strong>${phoneNumber}</strong></td>
      </tr>`,
  );
  return html`<h2>Contacts</h2>
    <table>
      ${rows}
    </table>`;
}

function renderFooter(today: string): Html {
  const numbers = EMERGENCY_SERVICES.map((service) => {
    const { name, displayNumber } = EMERGENCY_NUMBERS[service];
    return html`${name}: <strong>${displayNumber}</strong>. `;
  });
  return html`${numbers} From the family's record, as of ${formatDate(today)}.`;
}

/** Renders the card in large type. `photoUri` is a data URI, so that printing needs no network. */
export function renderCardPage(
  { name, profileLines, sections, contacts }: CardContent,
  { photoUri, today }: { photoUri: string | null; today: string },
): PrintablePage {
  const title = `Emergency card for ${name}`;
  const body = [
    photoUri && html`<img src="${photoUri}" alt="Photo of ${name}" />`,
    sections.map(
      (section) =>
        html`<h2>${cardSectionLabels[section.name]}</h2>
          <p>${renderMultilineText(section.text)}</p>`,
    ),
    contacts.length > 0 && renderContacts(contacts),
  ];
  const subtitle = profileLines.join(' · ');
  return {
    title,
    html: renderPage({ title, subtitle, body, footer: renderFooter(today), styles }),
  };
}

import { CONTACT_SECTION_ID } from '@care/domain/legal/endpoints';
import type { LegalDocument, LegalSection } from '@care/domain/legal/legal-document';
import { html, type Html, type HtmlValue } from '@care/domain/reports/html';
import { renderPage } from '@care/domain/reports/page';
import { formatDate } from '@care/domain/time/format';

function renderLinks(links: LegalSection['links']): HtmlValue {
  return (
    links &&
    html`<ul>
      ${links.map(({ label, url }) => html`<li><a href="${url}">${label}</a></li>`)}
    </ul>`
  );
}

function renderSection({ heading, paragraphs, links }: LegalSection): Html {
  return html`<h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)} ${renderLinks(links)}`;
}

export function renderLegalPage(
  { title, updatedDate, sections }: LegalDocument,
  { supportEmail, footerLinks }: { supportEmail: string; footerLinks: LegalSection['links'] },
): string {
  return renderPage({
    title,
    subtitle: `Child Care Companion · Updated ${formatDate(updatedDate)}`,
    body: html`${sections.map(renderSection)}
      <h2 id="${CONTACT_SECTION_ID}">Contact us</h2>
      <p><a href="mailto:${supportEmail}">${supportEmail}</a></p>`,
    footer: renderLinks(footerLinks),
  });
}

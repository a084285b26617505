import { html, type Html, type HtmlValue } from './html.ts';

export const PAGE_MARGIN_POINTS = 36;

export interface PrintablePage {
  /** The name of the PDF. */
  title: string;
  html: string;
}

interface PageOptions {
  /** The document's title and its first heading. */
  title: string;
  subtitle?: HtmlValue;
  body: HtmlValue;
  footer?: HtmlValue;
  /** A further `<style>` element. */
  styles?: Html;
}

const baseStyles = html`<style>
  @page {
    size: letter;
    margin: ${PAGE_MARGIN_POINTS}pt;
  }
  html {
    font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-size: 10pt;
    line-height: 1.35;
    color: #1d2929;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    margin: 0;
    overflow-wrap: break-word;
  }
  header {
    padding-bottom: 0.5rem;
    border-bottom: 2px solid #1f6f6b;
  }
  h1 {
    margin: 0;
    font-size: 1.7rem;
    line-height: 1.2;
  }
  h2 {
    margin: 1rem 0 0.25rem;
    font-size: 1.1rem;
    color: #1f6f6b;
    break-after: avoid;
  }
  p,
  ul,
  ol {
    margin: 0.25rem 0;
  }
  ul,
  ol {
    padding-left: 1.25rem;
  }
  a {
    color: #1f6f6b;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 0.2rem 0.75rem 0.2rem 0;
    border-bottom: 1px solid #e6e1da;
    text-align: left;
    vertical-align: top;
  }
  th,
  footer,
  .secondary {
    color: #566362;
  }
  footer {
    margin-top: 1rem;
    padding-top: 0.5rem;
    border-top: 1px solid #e6e1da;
    font-size: 0.85rem;
    break-inside: avoid;
  }
  @media screen {
    html {
      font-size: 100%;
      line-height: 1.5;
    }
    body {
      max-width: 44rem;
      margin: 0 auto;
      padding: 1.5rem 1rem;
    }
    p {
      margin: 0.75rem 0;
    }
  }
</style>`;

/** Returns a self-contained HTML document that prints on Letter paper and fits a narrow screen. */
export function renderPage({ title, subtitle, body, footer, styles }: PageOptions): string {
  return html`<!doctype html>
    <html lang="en-CA">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${baseStyles} ${styles}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          ${subtitle && html`<div class="secondary">${subtitle}</div>`}
        </header>
        <main>${body}</main>
        ${footer && html`<footer>${footer}</footer>`}
      </body>
    </html>`.toString();
}

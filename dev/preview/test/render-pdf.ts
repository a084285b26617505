import { join } from 'node:path';

import { launchBrowser } from './preview-page.ts';

/** Prints `html` with Chromium to screenshots/<name>.pdf, and returns its page count. */
export async function renderPdf(name, html, { scale = 1 } = {}) {
  const page = await (await launchBrowser()).newPage();
  await page.setContent(html);
  const pdf = await page.pdf({
    path: join(import.meta.dirname, '../screenshots', `${name}.pdf`),
    scale,
    preferCSSPageSize: true,
  });
  return { pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
}

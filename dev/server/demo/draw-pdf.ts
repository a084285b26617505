/** Returns a one-page Letter PDF. `title` and `lines` are ASCII. */
export function drawPdf(title: string, lines: string[]): Buffer {
  const drawText = (text: string, fontSize: number, y: number): string =>
    `BT /F1 ${fontSize} Tf 56 ${y} Td (${text.replace(/[()\\]/g, '\\$&')}) Tj ET`;
  const pageContent = [
    '0.12 0.44 0.42 rg 0 692 612 100 re f 1 g',
    drawText(title, 26, 732),
    '0.15 g',
    ...lines.map((line, index) => drawText(line, 16, 640 - 30 * index)),
    '0.4 g',
    drawText('A fictional document for the demo family.', 12, 56),
  ].join('\n');

  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 612 792] >>',
    '<< /Type /Page /Parent 2 0 R /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    `<< /Length ${pageContent.length} >>\nstream\n${pageContent}\nendstream`,
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\n`;
  return Buffer.from(`${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`);
}

import type { PdfViewerProps } from '@care/mobile/src/services/pdf-viewer.ts';
import type { ReactElement } from 'react';

/** Uses the browser's PDF viewer. */
export function FakePdfViewer({ uri }: PdfViewerProps): ReactElement {
  return (
    <iframe aria-label="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  );
}

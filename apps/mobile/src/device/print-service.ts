import { PAGE_MARGIN_POINTS } from '@care/domain/reports/page';
import { MINUTE_MS } from '@care/domain/time/durations';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteIfPresent } from './file-service.ts';
import type { PrintService } from '../services/print-service.ts';

// Android closes the share sheet before the receiving app has read the file.
const DELETION_DELAY_MS = 5 * MINUTE_MS;
// File systems allow 255 bytes, and a character takes at most 4.
const MAXIMUM_NAME_LENGTH = 60;

// iOS takes the margins from this option, and Android from the page's @page rule.
const margins = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

function getFileName(title: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}'’,()-]+/gu, ' ').trim();
  return `${[...words].slice(0, MAXIMUM_NAME_LENGTH).join('') || 'Document'}.pdf`;
}

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createPrintService(): PrintService {
  // expo-print writes here. FileService deletes the files that a killed process left.
  const outputDirectory = new Directory(Paths.cache, 'Print');

  return {
    async sharePdf({ html, title }) {
      const { uri } = await printToFileAsync({ html, margins, textZoom: 100 });
      const renderedFile = new File(uri);
      // The rendered file's name is unique, so two PDFs with one title do not collide.
      const shareDirectory = new Directory(outputDirectory, `${renderedFile.name}-shared`);
      const sharedFile = new File(shareDirectory, getFileName(title));
      try {
        shareDirectory.create({ intermediates: true });
        await renderedFile.move(sharedFile);
        await shareAsync(sharedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
      } finally {
        setTimeout(() => deleteIfPresent(shareDirectory), DELETION_DELAY_MS);
      }
    },

    async printHtml(html) {
      try {
        await printAsync({ html, margins });
      } catch (error) {
        if (!isPrintCancellation(error)) throw error;
      }
    },
  };
}

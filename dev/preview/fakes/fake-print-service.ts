import type { PrintService } from '@care/mobile/src/services/print-service.ts';

export class FakePrintService implements PrintService {
  readonly sharedPdfs: { html: string; title: string }[] = [];
  readonly printedPages: string[] = [];

  sharePdf(page: { html: string; title: string }): Promise<void> {
    this.sharedPdfs.push(page);
    return Promise.resolve();
  }

  printHtml(html: string): Promise<void> {
    this.printedPages.push(html);
    return Promise.resolve();
  }
}

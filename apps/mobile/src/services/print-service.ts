export interface PrintService {
  /**
   * Renders `html` as a Letter-size PDF and opens the share sheet. `title` becomes the file's name.
   * Resolves when the sheet closes, also if the user cancels. The file is deleted afterwards.
   */
  sharePdf(page: { html: string; title: string }): Promise<void>;
  /** Opens the system's print dialog. Resolves also if the user cancels. */
  printHtml(html: string): Promise<void>;
}

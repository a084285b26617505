import type { LinkOpener } from '@care/mobile/src/services/link-opener.ts';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }

  openSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}

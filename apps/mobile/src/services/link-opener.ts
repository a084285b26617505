export interface LinkOpener {
  /** Opens an https:, tel: or sms: URL in the app that handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

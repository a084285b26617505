/** What a local or push notification shows. It holds no medication name and no record text. */
export interface NotificationContent {
  title: string;
  body: string;
  /** The Android channel. `doses` is also time-sensitive on iOS. */
  channel: 'doses' | 'updates';
  /** A tap selects `childId` and opens `route`, a path of the app such as "/invitations". */
  target: { route: string; childId: string | null };
}

export function ReminderStatusNotice(): null {
  return null;
}

export function UpcomingEventsSection(): null {
  return null;
}

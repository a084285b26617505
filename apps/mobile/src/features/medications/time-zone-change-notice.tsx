export function TimeZoneChangeNotice(_props: { newTimeZone: string }): null {
  return null;
}

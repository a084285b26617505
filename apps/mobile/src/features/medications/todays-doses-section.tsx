export function TodaysDosesSection(): null {
  return null;
}

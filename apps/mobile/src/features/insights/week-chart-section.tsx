export function WeekChartSection(): null {
  return null;
}

export function QuickLogRow(): null {
  return null;
}

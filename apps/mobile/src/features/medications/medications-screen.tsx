export function MedicationsScreen(): null {
  return null;
}

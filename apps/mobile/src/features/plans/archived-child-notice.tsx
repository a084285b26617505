export function ArchivedChildNotice(): null {
  return null;
}

export function FakePdfViewer(): null {
  return null;
}

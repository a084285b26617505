import { documentKindLabels, type DocumentDetails } from '@care/domain/documents/document';
import { formatDate } from '@care/domain/time/format';

export function describeDocument({ kind, docDate }: DocumentDetails): string {
  const kindLabel = documentKindLabels[kind];
  return docDate ? `${kindLabel} · ${formatDate(docDate)}` : kindLabel;
}

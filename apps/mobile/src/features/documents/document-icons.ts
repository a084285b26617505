import type { DocumentKind } from '@care/domain/documents/document';

import type { IconName } from '../../ui/icon.tsx';

export const documentKindIcons: Record<DocumentKind, IconName> = {
  report: 'file-chart-outline',
  form: 'file-sign',
  other: 'file-outline',
};

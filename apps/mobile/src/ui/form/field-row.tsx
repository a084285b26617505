import { Children, type ReactElement, type ReactNode } from 'react';

import { Row } from '../layout.tsx';
import { WrappingCell } from '../wrapping-cell.tsx';

/** Places fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="flex-start" isWrapping>
      {Children.map(children, (field) => field && <WrappingCell>{field}</WrappingCell>)}
    </Row>
  );
}

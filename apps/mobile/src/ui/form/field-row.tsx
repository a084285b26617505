import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../layout.tsx';

const MINIMUM_FIELD_WIDTH = 152;

/** Places fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MINIMUM_FIELD_WIDTH * fontScale };

  return (
    <Row align="flex-start" isWrapping>
      {Children.map(children, (field) => field && <View style={cellStyle}>{field}</View>)}
    </Row>
  );
}

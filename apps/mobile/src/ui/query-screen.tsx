import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { QueryContent } from './query-content.tsx';
import { Screen } from './screen.tsx';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A QueryContent whose `children` render their own Screen. A failed load still has a Back button. */
export function QueryScreen<Data>(props: Props<Data>): ReactElement {
  const content = <QueryContent {...props} />;
  return props.query.isLoadingError ? <Screen>{content}</Screen> : content;
}

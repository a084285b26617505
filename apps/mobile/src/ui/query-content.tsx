import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState, LoadingState } from './states.tsx';
import { getErrorMessage } from '../api/error-messages.ts';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading or the error state of `query` until it has data. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  return <LoadingState />;
}

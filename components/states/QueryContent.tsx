import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FailedState } from './FailedState';

export type QueryStatus = Pick<
  UseQueryResult,
  'error' | 'isError' | 'isPaused' | 'dataUpdatedAt'
> & {
  refetch: () => Promise<unknown>;
};

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data of `query` whenever it has any, even stale; otherwise its failure or skeleton. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError || query.isPaused) {
    return <FailedState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '../ErrorState';
import { ScrollScreen } from '../Screen';
import { SkeletonList } from '../Skeleton';

interface QueryFallbackProps {
  /** The queries whose data the content is waiting for. */
  queries: readonly Pick<UseQueryResult, 'isError' | 'refetch'>[];
  header?: ReactNode;
}

/** Fills the screen with the loading state, or with the error state once a query has failed. */
export function QueryFallback({ queries, header }: QueryFallbackProps): ReactNode {
  const failedQueries = queries.filter(({ isError }) => isError);
  return (
    <ScrollScreen header={header}>
      {failedQueries.length > 0 ? (
        <ErrorState onRetry={() => failedQueries.forEach(({ refetch }) => void refetch())} />
      ) : (
        <SkeletonList />
      )}
    </ScrollScreen>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ScrollScreen } from './Screen';
import { SkeletonList } from './Skeleton';

interface QueryFallbackProps extends Pick<ComponentProps<typeof ScrollScreen>, 'header' | 'background'> {
  /** The queries whose data the content is waiting for. */
  queries: readonly Pick<UseQueryResult, 'isPending' | 'isError' | 'refetch'>[];
  /** The not-found state, shown when every query has succeeded. */
  children?: ReactNode;
}

/** Fills the screen with the loading state, or with the error state once a query has failed. */
export function QueryFallback({ queries, children, ...screenProps }: QueryFallbackProps): ReactNode {
  const failedQueries = queries.filter(({ isError }) => isError);

  function renderState(): ReactNode {
    if (failedQueries.length > 0) {
      return <ErrorState onRetry={() => failedQueries.forEach(({ refetch }) => void refetch())} />;
    }
    return queries.some(({ isPending }) => isPending) ? <SkeletonList /> : children;
  }

  return <ScrollScreen {...screenProps}>{renderState()}</ScrollScreen>;
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';

import { ErrorState } from './ErrorState';
import { Screen, ScrollScreen, useListContentStyle } from './Screen';
import { SkeletonList } from './Skeleton';

interface QueryFallbackProps extends Pick<ComponentProps<typeof ScrollScreen>, 'header' | 'background'> {
  /** The queries whose data the content is waiting for. */
  queries: readonly Pick<UseQueryResult, 'isPending' | 'isError' | 'refetch'>[];
  /** The loading state. The default is a list of cards. */
  skeleton?: ReactNode;
  /** The not-found state, shown when every query has succeeded. */
  children?: ReactNode;
}

/** Fills the screen with the loading state, or with the error state once a query has failed. */
export function QueryFallback({
  queries,
  skeleton = <SkeletonList />,
  children,
  ...screenProps
}: QueryFallbackProps): ReactNode {
  const paddingStyle = useListContentStyle();
  const failedQueries = queries.filter(({ isError }) => isError);
  if (failedQueries.length > 0) {
    return (
      <ScrollScreen {...screenProps}>
        <ErrorState onRetry={() => failedQueries.forEach(({ refetch }) => void refetch())} />
      </ScrollScreen>
    );
  }
  if (queries.some(({ isPending }) => isPending)) {
    return (
      <Screen
        {...screenProps}
        contentStyle={[paddingStyle, styles.skeleton, !screenProps.header && styles.belowSegments]}
      >
        {skeleton}
      </Screen>
    );
  }
  return <ScrollScreen {...screenProps}>{children}</ScrollScreen>;
}

const styles = StyleSheet.create({
  skeleton: { overflow: 'hidden' },
  belowSegments: { paddingTop: SPACING.sm },
});

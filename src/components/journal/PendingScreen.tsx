import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryFallback';
import { WritingSkeleton } from './WritingSkeleton';

interface PendingScreenProps {
  header: ReactNode;
  /** A query that has no result yet, has failed, or has found nothing. */
  query: UseQueryResult;
  missingTitle: string;
  missingMessage: string;
  onLeave: () => void;
}

/** The loading, error and not-found states of a screen that shows one record. */
export function PendingScreen({
  header,
  query,
  missingTitle,
  missingMessage,
  onLeave,
}: PendingScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryFallback header={header} background="surface" queries={[query]} skeleton={<WritingSkeleton />}>
      <EmptyState
        title={missingTitle}
        message={missingMessage}
        action={{ label: t('journal.goBack'), onPress: onLeave }}
      />
    </QueryFallback>
  );
}

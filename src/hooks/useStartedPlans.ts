import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import type { StartedPlan } from '@/domain/readingPlans';
import { listStartedPlans } from '@/services/readingPlans';

import { useActiveEdition } from './usePreferences';
import { useStoreQuery } from './useStoreQuery';

/** A covered screen waits for its focus to read again. */
export function useStartedPlans(): UseQueryResult<StartedPlan[]> {
  const active = useActiveEdition();
  return useStoreQuery(
    ['startedPlans', active.edition.sha256],
    ['readingPlan', 'chapterRead'],
    (services) => listStartedPlans(services, active),
    { enabled: useIsFocused() },
  );
}

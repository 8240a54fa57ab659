import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Language } from '@/domain/language';
import type { LocalDate } from '@/domain/localDate';
import type { ActiveEdition } from '@/services/activeEdition';
import { type DailyPrompt, getDailyPrompt } from '@/services/journal/dailyPrompt';
import type { Services } from '@/services/Services';

import { useFormatters } from './useFormatters';
import { getEditionsKey, useActiveEdition } from './usePreferences';
import { useServices } from './useServices';
import { createStoreQuery } from './useStoreQuery';
import { useToday } from './useToday';

export function createDailyPromptQuery(
  services: Services,
  active: ActiveEdition,
  language: Language,
  today: LocalDate,
): UseQueryOptions<DailyPrompt> {
  return createStoreQuery(
    ['dailyPrompt', today, language, getEditionsKey(active)],
    ['reflection', 'textVersion', 'drafts'],
    () => getDailyPrompt(services, active, language, today),
  );
}

export function useDailyPrompt(): UseQueryResult<DailyPrompt> {
  const query = createDailyPromptQuery(
    useServices(),
    useActiveEdition(),
    useFormatters().language,
    useToday(),
  );
  // An editor writes its draft on each keystroke, so a covered screen waits for its focus to read again.
  return useQuery({ ...query, enabled: useIsFocused() });
}

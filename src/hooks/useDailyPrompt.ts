import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { type DailyPrompt, getDailyPrompt } from '@/services/journal/dailyPrompt';

import { useFormatters } from './useFormatters';
import { getEditionsKey, useActiveEdition } from './usePreferences';
import { useStoreQuery } from './useStoreQuery';
import { useToday } from './useToday';

export function useDailyPrompt(): UseQueryResult<DailyPrompt> {
  const today = useToday();
  const active = useActiveEdition();
  const { language } = useFormatters();
  // An editor writes its draft on each keystroke, so a covered screen waits for its focus to read again.
  const isFocused = useIsFocused();
  return useStoreQuery(
    ['dailyPrompt', today, language, getEditionsKey(active)],
    ['reflection', 'textVersion', 'drafts'],
    (services) => getDailyPrompt(services, active, language, today),
    { enabled: isFocused },
  );
}

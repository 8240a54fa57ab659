import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  getJournalStatistics,
  getReadingProgress,
  type JournalStatistics,
  type ReadingProgress,
} from '@/services/statistics';

import { useActiveEdition } from './usePreferences';
import { useStoreQuery } from './useStoreQuery';
import { useToday } from './useToday';

// Both queries read every record of a type, so a covered screen waits for its focus to read again.

export function useJournalStatistics({ enabled = true } = {}): UseQueryResult<JournalStatistics> {
  const today = useToday();
  const isFocused = useIsFocused();
  return useStoreQuery(
    ['journalStatistics', today],
    ['reflection'],
    (services) => getJournalStatistics(services, today),
    {
      enabled: enabled && isFocused,
    },
  );
}

export function useReadingProgress({ enabled = true } = {}): UseQueryResult<ReadingProgress> {
  const active = useActiveEdition();
  const isFocused = useIsFocused();
  return useStoreQuery(
    ['readingProgress', active.edition.sha256],
    ['chapterRead'],
    (services) => getReadingProgress(services, active),
    { enabled: enabled && isFocused },
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createDailyPromptQuery } from '@/hooks/useDailyPrompt';
import { createPreferencesQuery } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { getToday } from '@/services/Services';

/** Reads the day's verse as soon as the edition is known, ahead of the navigator's first render. */
export function DailyPromptPrefetch(): null {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    async function prefetchPrompt(): Promise<void> {
      const { activeEdition, settings } = await queryClient.fetchQuery(createPreferencesQuery(services));
      if (!activeEdition) return;
      await queryClient.prefetchQuery(
        createDailyPromptQuery(services, activeEdition, settings.uiLanguage, getToday(services)),
      );
    }
    // PreferencesProvider reports a failure of the same query.
    prefetchPrompt().catch(() => undefined);
  }, [services, queryClient]);
  return null;
}

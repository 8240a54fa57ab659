import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toVerseKey, type VerseRef } from '@/domain/scripture';
import { listSavedVerseKeys, setFavorites } from '@/services/annotations';

import { useStoreQuery } from './useStoreQuery';
import { useToast } from './useToast';
import { useWrite } from './useWrite';

/** Returns a test of whether one of `refs` is saved. */
export function useIsVerseSaved(refs: readonly VerseRef[]): (ref: VerseRef) => boolean {
  const { data } = useStoreQuery(['savedVerseKeys', refs.map(toVerseKey)], ['favorite'], (services) =>
    listSavedVerseKeys(services, refs),
  );
  return (ref) => data?.includes(toVerseKey(ref)) ?? false;
}

/** Returns a function that saves or removes verses and confirms it. */
export function useSetFavorites(): (refs: readonly VerseRef[], isSaved: boolean) => Promise<void> {
  const runWrite = useWrite();
  const showToast = useToast();
  const { t } = useTranslation();
  return useCallback(
    async (refs, isSaved) => {
      if (!(await runWrite((services) => setFavorites(services, refs, isSaved)))) return;
      if (isSaved) void notificationAsync(NotificationFeedbackType.Success);
      showToast({ message: t(isSaved ? 'app.verseSaved' : 'app.verseRemoved'), icon: 'bookmark' });
    },
    [runWrite, showToast, t],
  );
}

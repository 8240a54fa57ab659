import { useNavigation } from '@react-navigation/native';

import type { ChapterRef } from '@/domain/scripture';

import { useActiveEdition } from './usePreferences';

/** Returns a function that opens the Reader at a printed chapter of the active edition. */
export function useOpenChapter(): (printed: ChapterRef) => void {
  const navigation = useNavigation();
  const editionId = useActiveEdition().edition.id;
  return ({ bookId, chapter }) => navigation.navigate('Reader', { bookId, chapter, editionId });
}

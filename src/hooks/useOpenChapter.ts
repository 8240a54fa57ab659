import type { ChapterRef } from '@/domain/scripture';

import { useOpenAnchor } from './useOpenAnchor';
import { useActiveEdition } from './usePreferences';

/** Returns a function that opens the Reader at a printed chapter of the active edition. */
export function useOpenChapter(): (printed: ChapterRef) => void {
  const openAnchor = useOpenAnchor();
  const editionId = useActiveEdition().edition.id;
  return ({ bookId, chapter }) => openAnchor({ bookId, chapter, verse: null, editionId });
}

import { findChapterOutline } from '@/domain/outline';
import type { ChapterRef } from '@/domain/scripture';
import { saveChapterPosition } from '@/services/readingPositions';

import { useOpenAnchor } from './useOpenAnchor';
import { useActiveEdition } from './usePreferences';
import { useWrite } from './useWrite';

/** Returns a function that opens a printed chapter of the active edition and makes it the reading position. */
export function useOpenChapter(): (printed: ChapterRef) => void {
  const openAnchor = useOpenAnchor();
  const active = useActiveEdition();
  const runWrite = useWrite();
  return ({ bookId, chapter }) => {
    openAnchor({ bookId, chapter, verse: null, editionId: active.edition.id });
    const chapterOutline = findChapterOutline(active.outline, { bookId, chapter });
    if (chapterOutline) void runWrite((services) => saveChapterPosition(services, active, chapterOutline));
  };
}

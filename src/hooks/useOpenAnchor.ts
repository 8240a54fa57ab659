import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Anchor } from '@/domain/scripture';
import type { TextRecord } from '@/domain/text';

/** Returns a function that opens the Reader at an anchor, whose numbers are printed ones if it has an `editionId`. */
export function useOpenAnchor(): (anchor: Anchor & { editionId?: string }) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ bookId, chapter, verse, editionId }) =>
      navigation.navigate('Reader', {
        bookId,
        chapter,
        ...(editionId !== undefined && { editionId }),
        ...(verse !== null && { verse, shouldFlash: true }),
      }),
    [navigation],
  );
}

/** Returns a function that opens a reflection, or a note in its editor. */
export function useOpenTextRecord(): (record: TextRecord) => void {
  const navigation = useNavigation();
  return (record) => {
    const { id, bookId, chapter, verse } = record;
    if (record.type === 'reflection') navigation.navigate('Reflection', { localDate: record.localDate });
    else navigation.navigate('NoteEditor', { bookId, chapter, ...(verse !== null && { verse }), noteId: id });
  };
}

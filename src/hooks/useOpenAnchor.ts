import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Anchor } from '@/domain/scripture';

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

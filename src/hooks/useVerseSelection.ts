import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';

export interface VerseSelection {
  /** Row indexes, in the order that they were selected. */
  selectedIndexes: readonly number[];
  toggleVerse: (index: number) => void;
  /** For a long press, which never deselects. */
  selectVerse: (index: number) => void;
  clearSelection: () => void;
}

/** A new `visitKey` clears the selection. The returned functions have stable identities. */
export function useVerseSelection(visitKey: string): VerseSelection {
  const navigation = useNavigation();
  const [selectedIndexes, setSelectedIndexes] = useState<readonly number[]>([]);
  const [selectionVisitKey, setSelectionVisitKey] = useState(visitKey);
  if (selectionVisitKey !== visitKey) {
    setSelectionVisitKey(visitKey);
    setSelectedIndexes([]);
  }
  const hasSelection = selectedIndexes.length > 0;

  const toggleVerse = useCallback((index: number) => {
    setSelectedIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }, []);
  const selectVerse = useCallback((index: number) => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    setSelectedIndexes((indexes) => (indexes.includes(index) ? indexes : [...indexes, index]));
  }, []);
  const clearSelection = useCallback(() => setSelectedIndexes([]), []);

  useEffect(() => {
    if (!hasSelection) return undefined;
    // Android's back button dispatches GO_BACK. The header's button and the iOS swipe dispatch POP, and leave.
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      clearSelection();
    });
  }, [navigation, hasSelection, clearSelection]);

  return { selectedIndexes, toggleVerse, selectVerse, clearSelection };
}

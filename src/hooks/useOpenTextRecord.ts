import { useNavigation } from '@react-navigation/native';

import type { Anchor } from '@/domain/scripture';
import type { TextRecord } from '@/domain/text';

/** Returns a function that opens the note editor at a canonical anchor. Without `noteId` the note is new. */
export function useOpenNoteEditor(): (anchor: Anchor, noteId?: string) => void {
  const navigation = useNavigation();
  return ({ bookId, chapter, verse }, noteId) =>
    navigation.navigate('NoteEditor', { bookId, chapter, verse: verse ?? undefined, noteId });
}

/** Returns a function that opens a reflection, or a note in its editor. */
export function useOpenTextRecord(): (record: TextRecord) => void {
  const navigation = useNavigation();
  const openNoteEditor = useOpenNoteEditor();
  return (record) => {
    if (record.type === 'reflection') navigation.navigate('Reflection', { localDate: record.localDate });
    else openNoteEditor(record, record.id);
  };
}

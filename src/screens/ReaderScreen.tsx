import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppearanceControls } from '@/components/appearance/AppearanceControls';
import { DownloadPrompt } from '@/components/editions/DownloadPrompt';
import { ErrorState } from '@/components/ErrorState';
import { AdjacentChapterPrefetch } from '@/components/reader/AdjacentChapterPrefetch';
import { ChapterSkeleton } from '@/components/reader/ChapterSkeleton';
import { ChapterView } from '@/components/reader/ChapterView';
import { MissingPassage } from '@/components/reader/MissingPassage';
import { NoteChooser } from '@/components/reader/NoteChooser';
import { PassagePicker } from '@/components/reader/PassagePicker';
import { ReaderHeader } from '@/components/reader/ReaderHeader';
import { Sheet } from '@/components/Sheet';
import { type ChapterOutline, getCanonicalChapter } from '@/domain/outline';
import { findAdjacentChapters } from '@/domain/readerTarget';
import type { Note } from '@/domain/records';
import type { Anchor } from '@/domain/scripture';
import { useAnnotatedChapter, useChapterLoader } from '@/hooks/useChapterQueries';
import { useOpenNoteEditor } from '@/hooks/useOpenTextRecord';
import { usePendingEditionId } from '@/hooks/usePendingEdition';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useReaderLocation } from '@/hooks/useReaderLocation';
import type { StackScreenProps } from '@/navigation/routes';

type OpenSheet = { type: 'picker' | 'appearance' } | { type: 'notes'; notes: readonly Note[] };

export function ReaderScreen({ navigation, route }: StackScreenProps<'Reader'>): ReactNode {
  const { t } = useTranslation();
  const { outline } = useActiveEdition();
  const pendingEditionId = usePendingEditionId();
  const location = useReaderLocation(route.params);
  const openNoteEditor = useOpenNoteEditor();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openPicker = (): void => setSheet({ type: 'picker' });
  // Stable callbacks keep these header buttons from rendering on each page turn.
  const openAppearance = useCallback(() => setSheet({ type: 'appearance' }), []);
  const goBack = useCallback(() => navigation.pop(), [navigation]);

  const target = location.target?.status === 'found' && !pendingEditionId ? location.target : undefined;
  const adjacent = target && findAdjacentChapters(outline, target.chapter);
  const { data: chapter, isError, refetch } = useAnnotatedChapter(target?.chapter);
  const loadChapter = useChapterLoader();

  // With the chapter loaded, the Reader replaces its text without a skeleton in between.
  async function openPickedChapter(picked: ChapterOutline): Promise<void> {
    await loadChapter(picked);
    closeSheet();
    location.openChapter(picked);
  }

  function editNote(anchor: Anchor, noteId?: string): void {
    closeSheet();
    openNoteEditor(anchor, noteId);
  }

  function openNotes(anchor: Anchor, notes: readonly Note[]): void {
    if (notes.length > 1) setSheet({ type: 'notes', notes });
    else editNote(notes[0] ?? anchor, notes[0]?.id);
  }

  const openChapterNotes =
    target &&
    chapter &&
    (() => openNotes({ ...getCanonicalChapter(target.chapter), verse: null }, chapter.notes));

  function renderStatus(): ReactNode {
    if (isError || location.isError) return <ErrorState onRetry={isError ? refetch : location.retry} />;
    if (!location.target || location.target.status === 'found') return <ChapterSkeleton />;
    return <MissingPassage target={location.target} onOpenPicker={openPicker} />;
  }

  return (
    <View style={styles.screen}>
      <ReaderHeader
        chapter={target?.chapter}
        onBack={goBack}
        onOpenPicker={openPicker}
        onOpenNotes={openChapterNotes}
        onOpenAppearance={openAppearance}
      />
      {target && adjacent && chapter && openChapterNotes ? (
        <ChapterView
          chapter={chapter}
          target={target}
          adjacent={adjacent}
          location={location}
          isCovered={sheet !== null}
          onOpenChapterNotes={openChapterNotes}
          onOpenNotes={openNotes}
        />
      ) : (
        !pendingEditionId && <ScrollView contentContainerStyle={styles.status}>{renderStatus()}</ScrollView>
      )}
      {target && chapter && <AdjacentChapterPrefetch chapter={target.chapter} />}
      {pendingEditionId && <DownloadPrompt editionId={pendingEditionId} />}
      {sheet?.type === 'picker' && (
        <PassagePicker
          current={target?.chapter}
          onSelectChapter={openPickedChapter}
          onSelectPosition={(ref) => {
            closeSheet();
            location.openVerse(ref);
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'notes' && (
        <NoteChooser notes={sheet.notes} onSelect={(note) => editNote(note, note.id)} onClose={closeSheet} />
      )}
      {sheet?.type === 'appearance' && (
        <Sheet isVisible isBackdropClear title={t('reader.appearance.title')} onClose={closeSheet}>
          <AppearanceControls />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' }, status: { flexGrow: 1 } });

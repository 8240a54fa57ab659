import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { getBookName } from '@/domain/books';
import { type ChapterOutline, findChapterOutline } from '@/domain/outline';
import type { VerseRef } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useReadingProgress } from '@/hooks/useStatistics';

import { ChapterGrid } from '../books/ChapterGrid';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { BookChoices } from './BookChoices';
import { RecentPositions } from './RecentPositions';

interface PassagePickerProps {
  current: ChapterOutline | undefined;
  onSelectChapter: (chapter: ChapterOutline) => void;
  /** Gets a canonical verse. */
  onSelectPosition: (ref: VerseRef) => void;
  onClose: () => void;
}

/** Mounted only while open, so that closing it discards a half-made choice. */
export function PassagePicker({
  current,
  onSelectChapter,
  onSelectPosition,
  onClose,
}: PassagePickerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { outline } = useActiveEdition();
  const [bookId, setBookId] = useState((current ?? outline.chapters[0]!).bookId);
  const [step, setStep] = useState<'book' | 'chapter'>('book');
  const { data: progress } = useReadingProgress({ enabled: step === 'chapter' });

  return (
    <Sheet
      isVisible
      title={t('reader.picker.title')}
      isScrollable={false}
      onClose={onClose}
      style={styles.sheet}
    >
      <SegmentedControl
        label={t('reader.picker.title')}
        options={[
          { value: 'book', label: t('reader.picker.books') },
          { value: 'chapter', label: getBookName(bookId, language) },
        ]}
        value={step}
        onChange={setStep}
        style={styles.steps}
      />
      <ScrollView key={step} contentContainerStyle={styles.content}>
        {step === 'book' ? (
          <>
            <RecentPositions onSelect={onSelectPosition} />
            <BookChoices
              currentBookId={bookId}
              onSelect={(selectedId) => {
                setBookId(selectedId);
                setStep('chapter');
              }}
            />
          </>
        ) : (
          <ChapterGrid
            chapters={outline.books.get(bookId) ?? []}
            readChapterKeys={progress?.readChapterKeys}
            currentChapter={bookId === current?.bookId ? current.chapter : undefined}
            onSelect={(chapter) => onSelectChapter(findChapterOutline(outline, { bookId, chapter })!)}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  steps: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

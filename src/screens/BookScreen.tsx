import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterGrid } from '@/components/books/ChapterGrid';
import { ProgressSummary } from '@/components/books/ProgressSummary';
import { QueryFallback } from '@/components/QueryFallback';
import { MissingContent, UnknownContent } from '@/components/books/UnavailableContent';
import { Card, PressableCard } from '@/components/Card';
import { EditionChip } from '@/components/editions/EditionChip';
import { Header } from '@/components/Header';
import { ScrollScreen } from '@/components/Screen';
import { findBook } from '@/domain/books';
import { toChapterKey } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useReadingProgress } from '@/hooks/useStatistics';
import type { StackScreenProps } from '@/navigation/routes';

export function BookScreen({ navigation, route }: StackScreenProps<'Book'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { outline } = useActiveEdition();
  const progressQuery = useReadingProgress();
  const openChapter = useOpenChapter();
  const book = findBook(route.params.bookId);
  const header = (
    <Header
      title={book?.names[language] ?? t('app.tabs.bible')}
      onBack={navigation.goBack}
      actions={<EditionChip />}
    />
  );

  if (!book) return <UnknownContent header={header} title={t('bible.book.notFound')} />;
  const chapters = outline.books.get(book.id);
  if (!chapters) {
    return (
      <MissingContent
        header={header}
        title={t('bible.book.missingTitle')}
        message={t('bible.book.missingMessage')}
      />
    );
  }
  if (!progressQuery.data) return <QueryFallback header={header} queries={[progressQuery]} />;

  const { readChapterKeys } = progressQuery.data;
  const unreadChapters = chapters.filter((chapter) => !readChapterKeys.has(toChapterKey(chapter)));
  const [nextChapter] = unreadChapters;
  const readCount = chapters.length - unreadChapters.length;
  const title = t('bible.chaptersRead', { readCount, count: chapters.length });
  const subtitle = nextChapter
    ? t('bible.book.nextUp', { chapter: nextChapter.chapter })
    : t('bible.book.finished');
  const summary = (
    <ProgressSummary
      counts={{ readCount, chapterCount: chapters.length }}
      title={title}
      subtitle={subtitle}
      hasChevron={nextChapter !== undefined}
    />
  );
  return (
    <ScrollScreen header={header}>
      {nextChapter ? (
        <PressableCard label={[title, subtitle].join(', ')} onPress={() => openChapter(nextChapter)}>
          {summary}
        </PressableCard>
      ) : (
        <Card>{summary}</Card>
      )}
      <ChapterGrid
        chapters={chapters}
        readChapterKeys={readChapterKeys}
        currentChapter={nextChapter?.chapter}
        onSelect={(chapter) => openChapter({ bookId: book.id, chapter })}
      />
    </ScrollScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterGrid } from '@/components/books/ChapterGrid';
import { ProgressSummary } from '@/components/books/ProgressSummary';
import { QueryFallback } from '@/components/books/QueryFallback';
import { MissingContent, UnknownContent } from '@/components/books/UnavailableContent';
import { Card } from '@/components/Card';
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
  const nextChapter = unreadChapters[0]?.chapter;
  const readCount = chapters.length - unreadChapters.length;
  return (
    <ScrollScreen header={header}>
      <Card>
        <ProgressSummary
          counts={{ readCount, chapterCount: chapters.length }}
          title={t('bible.chaptersRead', { readCount, count: chapters.length })}
          subtitle={nextChapter ? t('bible.book.nextUp', { chapter: nextChapter }) : t('bible.book.finished')}
        />
      </Card>
      <ChapterGrid
        chapters={chapters}
        readChapterKeys={readChapterKeys}
        currentChapter={nextChapter}
        onSelect={(chapter) => openChapter({ bookId: book.id, chapter })}
      />
    </ScrollScreen>
  );
}

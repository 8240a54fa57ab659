import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookProgress } from '@/domain/bookProgress';
import { getBookAbbreviation, getBookName } from '@/domain/books';
import { useFormatters } from '@/hooks/useFormatters';

import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

export const BookRow = memo(function BookRow({ bookId, readCount, chapterCount }: BookProgress): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const navigation = useNavigation();
  const name = getBookName(bookId, language);
  const isFinished = readCount === chapterCount;
  return (
    <Row
      title={name}
      value={t('bible.fraction', { part: readCount, total: chapterCount })}
      accessibilityLabel={[name, t('bible.chaptersRead', { readCount, count: chapterCount })].join(', ')}
      icon={isFinished ? 'check' : undefined}
      tileText={getBookAbbreviation(bookId, language)}
      tone={isFinished ? 'solid' : 'primary'}
      hasChevron={false}
      onPress={() => navigation.navigate('Book', { bookId })}
    >
      <ProgressBar progress={readCount / chapterCount} />
    </Row>
  );
});

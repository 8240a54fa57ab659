import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBookName } from '@/domain/books';
import type { MissingTarget } from '@/domain/readerTarget';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';

import { EmptyState } from '../EmptyState';

export function MissingPassage({
  target,
  onOpenPicker,
}: {
  target: MissingTarget;
  onOpenPicker: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormatters();
  const { edition } = useActiveEdition();
  const pickerAction = { label: t('reader.picker.title'), onPress: onOpenPicker };

  if (target.status === 'unknownBook') {
    return (
      <EmptyState
        title={t('reader.notFound.title')}
        message={t('reader.notFound.message')}
        action={pickerAction}
      />
    );
  }
  return (
    <EmptyState
      title={t('reader.missingBook.title', { book: getBookName(target.bookId, language) })}
      message={t('reader.missingBook.message', { edition: edition.name })}
      action={{ label: t('reader.missingBook.action'), onPress: () => navigation.navigate('Editions') }}
      secondaryAction={pickerAction}
    />
  );
}

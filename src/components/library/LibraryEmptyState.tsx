import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

export const LIBRARY_SEGMENTS = ['favorites', 'highlights', 'notes', 'activity'] as const;
export type LibrarySegment = (typeof LIBRARY_SEGMENTS)[number];

const SEGMENT_ICONS = {
  favorites: 'bookmark',
  highlights: 'edit-2',
  notes: 'edit-3',
  activity: 'clock',
} as const;

export function LibraryEmptyState({ segment }: { segment: LibrarySegment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={SEGMENT_ICONS[segment]}
      title={t(`search.library.empty.${segment}.title`)}
      message={t(`search.library.empty.${segment}.message`)}
      action={{
        label: t('bible.openBible'),
        icon: 'book-open',
        onPress: () => navigation.navigate('Tabs', { screen: 'Bible', params: { segment: 'books' } }),
      }}
    />
  );
}

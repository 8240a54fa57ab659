import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { ScrollScreen } from '../Screen';

interface UnavailableContentProps {
  header: ReactNode;
  title: string;
  message?: string;
}

/** The screen for a link that names no book, theme or plan. */
export function UnknownContent({ header, title }: Omit<UnavailableContentProps, 'message'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBible = (): void => navigation.navigate('Tabs', { screen: 'Bible' }, { pop: true });
  return (
    <ScrollScreen header={header}>
      <EmptyState
        title={title}
        message={t('bible.unknownLink')}
        action={{ label: t('bible.openBible'), onPress: openBible }}
      />
    </ScrollScreen>
  );
}

/** The screen for a book, theme or plan that the active edition lacks. */
export function MissingContent({ header, ...text }: UnavailableContentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={header}>
      <EmptyState
        {...text}
        action={{ label: t('bible.chooseEdition'), onPress: () => navigation.navigate('Editions') }}
      />
    </ScrollScreen>
  );
}

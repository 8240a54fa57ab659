import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetFavorites } from '@/hooks/useFavorites';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenAnchor } from '@/hooks/useOpenAnchor';
import type { ThemeVerse } from '@/services/themes';

import { Button } from '../Button';
import { PassageCard } from '../passages/PassageCard';

interface ThemeVerseCardProps {
  verse: ThemeVerse;
  isSaved: boolean;
}

export function ThemeVerseCard({ verse: { ref, passage }, isSaved }: ThemeVerseCardProps): ReactNode {
  const { t } = useTranslation();
  const openAnchor = useOpenAnchor();
  const setFavorites = useSetFavorites();
  const reference = useFormatters().formatReference(passage);
  const actions = (
    <>
      <Button
        variant="text"
        icon="book-open"
        label={t('bible.themes.readInContext')}
        accessibilityLabel={t('bible.themes.readReferenceInContext', { reference })}
        onPress={() => openAnchor(ref)}
      />
      <Button
        variant={isSaved ? 'secondary' : 'text'}
        isCompact
        icon={isSaved ? 'check' : 'bookmark'}
        label={t(isSaved ? 'bible.themes.saved' : 'bible.themes.save')}
        accessibilityLabel={t(isSaved ? 'bible.themes.savedReference' : 'bible.themes.saveReference', {
          reference,
        })}
        onPress={() => void setFavorites([ref], !isSaved)}
      />
    </>
  );
  return <PassageCard reference={passage} passage={passage} actions={actions} />;
}

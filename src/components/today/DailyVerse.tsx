import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/design';
import type { ProseVariant } from '@/constants/fonts';
import { toVerseRef, type VerseRef } from '@/domain/scripture';
import { useIsVerseSaved, useSetFavorites } from '@/hooks/useFavorites';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useOpenAnchor } from '@/hooks/useOpenAnchor';
import { useTheme } from '@/hooks/useTheme';
import type { Located } from '@/services/passages';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ProseText } from '../ProseText';
import { Skeleton } from '../Skeleton';

const MAX_HERO_LENGTH = 120;
const MAX_MEDIUM_LENGTH = 200;

/** A long verse, or a small phone, takes a smaller size. The verse is never truncated. */
function getVerseVariant(text: string, isCompact: boolean): ProseVariant {
  const { length } = text.replace(/\p{M}/gu, '');
  if (length <= MAX_HERO_LENGTH) return isCompact ? 'heroMedium' : 'hero';
  return length <= MAX_MEDIUM_LENGTH && !isCompact ? 'heroMedium' : 'heroSmall';
}

/** On a small phone it has no text, so that it stays on the line of the other button. */
function SaveVerseButton({ verseRef }: { verseRef: VerseRef }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactWidth();
  const isSaved = useIsVerseSaved([verseRef])(verseRef);
  const setFavorites = useSetFavorites();
  const icon = isSaved ? 'check' : 'bookmark';
  const name = t(isSaved ? 'journal.today.removeVerse' : 'journal.today.saveVerse');
  const toggleSaved = (): void => void setFavorites([verseRef], !isSaved);

  if (isCompact) {
    const style = { borderRadius: RADIUS.button, backgroundColor: colors.artworkChip };
    return <IconButton icon={icon} color="onArtwork" label={name} onPress={toggleSaved} style={style} />;
  }
  return (
    <Button
      variant="onArtwork"
      icon={icon}
      label={t(isSaved ? 'journal.today.saved' : 'journal.today.save')}
      accessibilityLabel={name}
      onPress={toggleSaved}
    />
  );
}

export function DailyVerse({ verse: { item, passage, reference } }: { verse: Located<VerseRef> }): ReactNode {
  const { t } = useTranslation();
  const openAnchor = useOpenAnchor();
  const referenceLabel = useFormatters().formatReference(reference);
  const ref = toVerseRef(item);
  const isCompact = useIsCompactWidth();
  return (
    <View style={styles.verse}>
      {passage ? (
        <ProseText
          variant={getVerseVariant(passage.text, isCompact)}
          direction={passage.edition.direction}
          color="onArtwork"
        >
          {passage.text}
        </ProseText>
      ) : (
        <AppText color="onArtwork">{t('app.verseUnavailable')}</AppText>
      )}
      <AppText variant="label" color="artworkSun">
        {passage
          ? t('journal.citation', { reference: referenceLabel, edition: passage.edition.abbreviation })
          : referenceLabel}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="onArtwork"
          icon="book-open"
          label={t('journal.readInContext')}
          onPress={() => openAnchor(ref)}
        />
        <SaveVerseButton verseRef={ref} />
      </View>
    </View>
  );
}

export function DailyVerseSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton color="artworkChip" height={SPACING.xl} />
      <Skeleton color="artworkChip" height={SPACING.xl} />
      <Skeleton color="artworkChip" height={SPACING.xl} width="70%" />
      <Skeleton color="artworkChip" width="40%" />
    </View>
  );
}

const styles = StyleSheet.create({
  verse: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  skeleton: { gap: SPACING.md, paddingBottom: SIZE.touchTarget + SPACING.xl },
});

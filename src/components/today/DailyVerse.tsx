import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/design';
import type { ProseVariant } from '@/constants/fonts';
import { toVerseRef, type VerseRef } from '@/domain/scripture';
import { useIsVerseSaved, useSetFavorites } from '@/hooks/useFavorites';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenAnchor } from '@/hooks/useOpenAnchor';
import type { Located } from '@/services/passages';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProseText } from '../ProseText';
import { Skeleton } from '../Skeleton';

const MAX_HERO_LENGTH = 120;
const MAX_MEDIUM_LENGTH = 200;

/** A long verse takes a smaller size, and is never truncated. */
function getVerseVariant(text: string): ProseVariant {
  const { length } = text.replace(/\p{M}/gu, '');
  if (length <= MAX_HERO_LENGTH) return 'hero';
  return length <= MAX_MEDIUM_LENGTH ? 'heroMedium' : 'heroSmall';
}

export function DailyVerse({ verse: { item, passage, reference } }: { verse: Located<VerseRef> }): ReactNode {
  const { t } = useTranslation();
  const openAnchor = useOpenAnchor();
  const referenceLabel = useFormatters().formatReference(reference);
  const ref = toVerseRef(item);
  const isSaved = useIsVerseSaved([ref])(ref);
  const setFavorites = useSetFavorites();
  return (
    <View style={styles.verse}>
      {passage ? (
        <ProseText
          variant={getVerseVariant(passage.text)}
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
        <Button
          variant="onArtwork"
          icon={isSaved ? 'check' : 'bookmark'}
          label={t(isSaved ? 'journal.today.saved' : 'journal.today.save')}
          accessibilityLabel={t(isSaved ? 'journal.today.removeVerse' : 'journal.today.saveVerse')}
          onPress={() => void setFavorites([ref], !isSaved)}
        />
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

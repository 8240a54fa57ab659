import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { scaleSize, SPACING } from '@/constants/design';
import { toVerseRef } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';
import { getEditionsKey, useActiveEdition, usePreferences } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import { locateAnchors } from '@/services/passages';
import { listReadingPositions } from '@/services/readingPositions';
import { countChaptersReadOn } from '@/services/statistics';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ProgressRing } from '../ProgressRing';
import { RetryBanner } from '../RetryBanner';
import { SkeletonList } from '../Skeleton';
import { Touchable } from '../Touchable';

/** Below this width the goal moves to a line of its own. */
const MIN_POSITION_WIDTH = scaleSize(150);

function DailyGoal({ chapterCount }: { chapterCount: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { dailyGoal } = usePreferences().settings;
  const read = formatNumber(chapterCount);
  return (
    <View style={styles.goal}>
      <AppText variant="caption" color="textMuted" style={styles.goalCaption}>
        {t(chapterCount >= dailyGoal ? 'journal.today.goalMet' : 'journal.today.goal')}
      </AppText>
      <ProgressRing
        size="sm"
        progress={Math.min(1, chapterCount / dailyGoal)}
        text={t('journal.today.goalFraction', { read, goal: formatNumber(dailyGoal) })}
        label={t('journal.today.goalProgress', { read, count: dailyGoal })}
      />
    </View>
  );
}

/** The last reading position, or the edition's first chapter, beside today's goal. */
export function ContinueReading(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatReference } = useFormatters();
  const active = useActiveEdition();
  const today = useToday();
  // The Reader writes the position on each scroll stop, so a covered screen waits for its focus to read again.
  const isFocused = useIsFocused();
  const { data, isError, refetch } = useStoreQuery(
    ['readingSummary', today, getEditionsKey(active)],
    ['readingPosition', 'chapterRead'],
    async (services) => {
      const positions = await listReadingPositions(services, 1);
      const [position] = await locateAnchors(services, active.installedEditions, positions);
      return { position, chapterCount: await countChaptersReadOn(services, active, today) };
    },
    { enabled: isFocused },
  );

  if (isError) return <RetryBanner message={t('journal.today.positionFailed')} onRetry={refetch} />;
  if (!data) return <SkeletonList rowCount={1} />;

  const { position, chapterCount } = data;
  const { bookId, chapter } = active.outline.chapters[0]!;
  const readerParams = position
    ? toVerseRef(position.item)
    : { bookId, chapter, editionId: active.edition.id };
  const title = t(position ? 'journal.today.continueReading' : 'journal.today.startReading');
  const reference = formatReference(position?.reference ?? { bookId, chapter });
  return (
    <Card style={styles.card}>
      <Touchable
        label={[title, reference].join(', ')}
        onPress={() => navigation.navigate('Reader', readerParams)}
        style={styles.position}
      >
        <IconTile icon="book-open" />
        <View style={styles.positionText}>
          <AppText variant="caption" color="textMuted">
            {title}
          </AppText>
          <AppText variant="subheading">{reference}</AppText>
        </View>
      </Touchable>
      <DailyGoal chapterCount={chapterCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  position: {
    // Takes nearly all the free width, so that the goal stretches only on a line of its own.
    flexGrow: 100,
    flexShrink: 1,
    minWidth: MIN_POSITION_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  positionText: { flexShrink: 1 },
  goal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    flexGrow: 1,
    justifyContent: 'space-between',
    maxWidth: '100%',
  },
  goalCaption: { flexShrink: 1 },
});

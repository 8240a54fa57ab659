import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { ErrorState } from '@/components/ErrorState';
import { ActivePlanRow } from '@/components/plans/ActivePlanRow';
import { SkeletonList } from '@/components/Skeleton';
import { SunriseArtwork } from '@/components/SunriseArtwork';
import { ContinueReading } from '@/components/today/ContinueReading';
import { Counters } from '@/components/today/Counters';
import { DailyVerse, DailyVerseSkeleton } from '@/components/today/DailyVerse';
import { LookingBack } from '@/components/today/LookingBack';
import { QuestionCard } from '@/components/today/QuestionCard';
import { TodayHeader } from '@/components/today/TodayHeader';
import { UnfinishedDrafts } from '@/components/today/UnfinishedDrafts';
import { CONTENT_COLUMN, SIZE, SPACING } from '@/constants/design';
import { useDailyPrompt } from '@/hooks/useDailyPrompt';
import { useJournalStatistics } from '@/hooks/useStatistics';
import { createStyleHook } from '@/hooks/useTheme';

/** How far the first card covers the artwork. */
const CARD_OVERLAP = SPACING.xl + SPACING.xs;

export function TodayScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { data: prompt, isPending, isError, refetch } = useDailyPrompt();
  // The verse usually arrives before a second frame, so the animated skeletons do not mount ahead of it.
  const isPastFirstFrame = useDeferredValue(true, false);
  const isLoading = isPending && isPastFirstFrame;
  // The statistics read every record, so they start only once the verse is on the screen.
  const statistics = useJournalStatistics({ enabled: prompt !== undefined && isPastFirstFrame });
  // Below a screen that a link opened, the lower cards would hold up that screen and have no data.
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView style={styles.page}>
        <View>
          <View style={styles.overscroll} />
          <SunriseArtwork />
          <View style={styles.hero}>
            <TodayHeader streak={statistics.data?.currentStreak} />
            {prompt && <DailyVerse verse={prompt.verse} />}
            {isLoading && <DailyVerseSkeleton />}
            {isError && !prompt && <View style={styles.horizon} />}
          </View>
        </View>
        <View style={styles.cards}>
          {isLoading && <SkeletonList rowCount={3} />}
          {isError && (
            <Card variant="raised">
              <ErrorState onRetry={refetch} />
            </Card>
          )}
          {prompt && (
            <>
              <QuestionCard prompt={prompt} />
              {wasFocused && (
                <Deferred>
                  <UnfinishedDrafts />
                  {prompt.reflection && <LookingBack reflection={prompt.reflection} />}
                  <Counters />
                  <ContinueReading />
                  <ActivePlanRow />
                </Deferred>
              )}
            </>
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The sky stays behind the status bar, whose text is light.
  screen: { flex: 1, backgroundColor: colors.artworkSkyTop },
  page: { backgroundColor: colors.background },
  // Extends the sky into the space that a pull past the top reveals.
  overscroll: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: '200%',
    backgroundColor: colors.artworkSkyTop,
  },
  hero: {
    ...CONTENT_COLUMN,
    gap: SPACING.xl,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingBottom: CARD_OVERLAP + SPACING.lg,
  },
  horizon: { height: SIZE.touchTarget },
  cards: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/design';
import {
  CHAPTER_TARGET,
  countRemaining,
  getMilestoneTarget,
  type MilestoneInputs,
  STREAK_TARGETS,
} from '@/domain/milestones';
import { type Milestone, MILESTONE_IDS, type MilestoneId } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { CaptionedLine, ProgressCard } from './ProgressCard';

function Medal({ milestoneId, isReached }: { milestoneId: MilestoneId; isReached: boolean }): ReactNode {
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const color = isReached ? 'accent' : 'textMuted';
  return (
    <View style={[styles.medal, isReached && styles.reachedMedal]}>
      {milestoneId === 'chapters_100' || milestoneId === 'bible_complete' ? (
        <Icon name={milestoneId === 'chapters_100' ? 'book-open' : 'flag'} color={color} />
      ) : (
        <AppText variant="subheading" color={color} allowFontScaling={false}>
          {formatNumber(STREAK_TARGETS[milestoneId])}
        </AppText>
      )}
    </View>
  );
}

interface MilestoneItemProps {
  milestoneId: MilestoneId;
  achievedAt: number | undefined;
  inputs: MilestoneInputs;
}

function MilestoneItem({ milestoneId, achievedAt, inputs }: MilestoneItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const styles = useStyles();
  const remainingCount = countRemaining(milestoneId, inputs);

  function getName(): string {
    if (milestoneId === 'bible_complete') return t('bible.progress.milestones.wholeBible');
    if (milestoneId === 'chapters_100') return t('bible.chapterCount', { count: CHAPTER_TARGET });
    return t('app.streak', { count: STREAK_TARGETS[milestoneId] });
  }

  function getDistance(): string {
    if (remainingCount === null) return t('bible.notInEdition');
    // A change of edition, or a reflection for a past date, can satisfy a milestone before it is recorded.
    if (remainingCount === 0) return t('bible.progress.milestones.reached');
    return t('bible.progress.milestones.remaining', { count: remainingCount });
  }

  const date = achievedAt === undefined ? undefined : formatTimestamp(achievedAt, 'dayMonthYear');
  const status = date ? t('bible.progress.milestones.reachedOn', { date }) : getDistance();
  const isReached = date !== undefined || remainingCount === 0;
  const target = getMilestoneTarget(milestoneId, inputs.outline);
  const progress = 1 - (remainingCount ?? target) / target;
  const name = (
    <AppText variant="label" style={styles.name}>
      {getName()}
    </AppText>
  );
  return (
    <View accessible role="listitem" aria-label={[getName(), status].join(', ')} style={styles.row}>
      <Medal milestoneId={milestoneId} isReached={isReached} />
      {isReached ? (
        <View style={styles.text}>
          {name}
          <AppText variant="caption" color="accent">
            {status}
          </AppText>
        </View>
      ) : (
        <View style={[styles.text, styles.unreached]}>
          <CaptionedLine caption={status}>{name}</CaptionedLine>
          <ProgressBar progress={progress} />
        </View>
      )}
    </View>
  );
}

interface MilestonesCardProps extends MilestoneInputs {
  milestones: readonly Milestone[];
}

export function MilestonesCard({ milestones, ...inputs }: MilestonesCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ProgressCard title={t('bible.progress.milestones.title')}>
      <View role="list" style={styles.rows}>
        {MILESTONE_IDS.map((milestoneId) => (
          <MilestoneItem
            key={milestoneId}
            milestoneId={milestoneId}
            achievedAt={milestones.find((milestone) => milestone.milestoneId === milestoneId)?.achievedAt}
            inputs={inputs}
          />
        ))}
      </View>
    </ProgressCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  rows: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  unreached: { gap: SPACING.xs },
  name: { flexShrink: 1 },
  medal: {
    width: SIZE.tileLarge,
    height: SIZE.tileLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
  },
  reachedMedal: {
    borderWidth: BORDER_WIDTH.thick,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
}));

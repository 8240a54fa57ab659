import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { createStyleHook } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';

import { AppText } from '../AppText';
import { Deferred } from '../Deferred';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const NO_BREAK_SPACE = '\u00A0';

interface StreakProps {
  /** Undefined until it has been read. */
  streak: number | undefined;
}

function StreakChip({ streak }: StreakProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const isCompact = useIsCompactWidth();
  const count = streak ?? 0;
  const label = t('app.streak', { count });
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      aria-hidden={streak === undefined}
      style={[styles.streak, streak === undefined && styles.pending]}
    >
      <Icon name="zap" size="sm" color="artworkSun" />
      <AppText
        variant="caption"
        weight="semibold"
        color="onArtwork"
        maxFontSizeMultiplier={MAX_FONT_SCALE.header}
        style={styles.text}
      >
        {isCompact ? formatNumber(count) : label}
      </AppText>
    </View>
  );
}

function TodayDate(): ReactNode {
  return useFormatters().formatDate(useToday(), 'weekdayDayMonth');
}

/**
 * The date has a line of its own, because a long one leaves no room for the streak beside it. Both follow the
 * verse by a frame, because a launch's first use of Intl loads its locale data.
 */
export function TodayHeader({ streak }: StreakProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.bar}>
        <View style={styles.summary}>
          <AppText
            role="heading"
            variant="title"
            color="onArtwork"
            maxFontSizeMultiplier={MAX_FONT_SCALE.header}
            style={styles.text}
          >
            {t('app.tabs.today')}
          </AppText>
          <Deferred fallback={<View style={styles.streakSpace} />}>
            <StreakChip streak={streak} />
          </Deferred>
        </View>
        <IconButton
          icon="settings"
          color="onArtwork"
          label={t('journal.today.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <AppText
        variant="caption"
        color="onArtworkMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE.header}
        style={styles.date}
      >
        <Deferred fallback={NO_BREAK_SPACE}>
          <TodayDate />
        </Deferred>
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs, marginEnd: -SPACING.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  text: { flexShrink: 1 },
  date: { alignSelf: 'flex-start', marginTop: -SPACING.xs },
  // Reserves the chip's space, so that the verse does not move when the streak arrives.
  pending: { opacity: 0 },
  streakSpace: { height: SIZE.chip },
  streak: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.artworkChip,
  },
}));

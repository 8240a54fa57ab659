import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

/** `streak` is undefined until it has been read. */
export function TodayHeader({ streak }: { streak: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const date = useFormatters().formatDate(useToday(), 'weekdayDayMonth');
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <View style={styles.title}>
          <AppText
            role="heading"
            variant="title"
            color="onArtwork"
            maxFontSizeMultiplier={MAX_FONT_SCALE.header}
          >
            {t('app.tabs.today')}
          </AppText>
          <AppText variant="caption" color="onArtworkMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.header}>
            {date}
          </AppText>
        </View>
        <View
          aria-hidden={streak === undefined}
          style={[styles.streak, streak === undefined && styles.pending]}
        >
          <Icon name="zap" size="sm" color="artworkSun" />
          <AppText
            variant="caption"
            weight="semibold"
            color="onArtwork"
            maxFontSizeMultiplier={MAX_FONT_SCALE.header}
            style={styles.title}
          >
            {t('app.streak', { count: streak ?? 0 })}
          </AppText>
        </View>
      </View>
      <IconButton
        icon="settings"
        color="onArtwork"
        label={t('journal.today.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs, marginEnd: -SPACING.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  // Reserves the chip's space, so that the verse does not move when the streak arrives.
  pending: { opacity: 0 },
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

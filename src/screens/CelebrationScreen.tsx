import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Confetti } from '@/components/celebration/Confetti';
import { SunMedal } from '@/components/celebration/SunMedal';
import { ProseText } from '@/components/ProseText';
import { SunriseArtwork } from '@/components/SunriseArtwork';
import { SIZE, SPACING } from '@/constants/design';
import { STREAK_TARGETS } from '@/domain/milestones';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook } from '@/hooks/useTheme';
import type { StackScreenProps } from '@/navigation/routes';

export function CelebrationScreen({ navigation }: StackScreenProps<'Celebration'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatNumber } = useFormatters();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.sky}>
        <SunriseArtwork />
      </View>
      <Confetti />
      <ScrollView contentContainerStyle={styles.content}>
        <SunMedal text={formatNumber(STREAK_TARGETS.streak_100)} />
        <View style={styles.message}>
          <ProseText role="heading" variant="hero" color="onArtwork" align="center">
            {t('journal.celebration.title')}
          </ProseText>
          <AppText color="onArtworkMuted" align="center">
            {t('journal.celebration.message')}
          </AppText>
        </View>
        <Button
          variant="onHeader"
          isCompact={false}
          label={t('journal.celebration.continue')}
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.artworkSkyTop },
  // The medal is the sun here, so the artwork's own sun and hills lie below the screen.
  sky: { position: 'absolute', top: 0, start: 0, end: 0, bottom: -2 * SIZE.artworkHorizon },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  message: { gap: SPACING.sm, maxWidth: SIZE.messageMaxWidth },
  button: { minWidth: SIZE.illustration, marginEnd: 0 },
}));

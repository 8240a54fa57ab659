import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, MAX_FONT_SCALE, scaleSize, SIZE, SPACING } from '@/constants/design';

import { AppText } from '../AppText';
import { ProseText } from '../ProseText';
import { SunriseArtwork } from '../SunriseArtwork';
import { SunriseIllustration } from '../SunriseIllustration';

const EMBLEM_SIZE = scaleSize(88);
/** Below this window height, relative to the text size, the emblem would push the choices off the screen. */
const MIN_EMBLEM_WINDOW_HEIGHT = 740;
const HEADLINE_SCALE = 1.25;
/** Breaks the headline and the tagline into lines of similar length. */
const TEXT_MAX_WIDTH = scaleSize(272);

/** Takes the height that the choices below it leave. */
export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_EMBLEM_WINDOW_HEIGHT;
  const textWidth = { maxWidth: TEXT_MAX_WIDTH * fontScale };
  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.xl }]}>
      <SunriseArtwork />
      <View style={styles.content}>
        {isTall && <SunriseIllustration size={EMBLEM_SIZE} />}
        <AppText variant="overline" color="artworkSun" align="center" style={isTall && styles.name}>
          {t('app.name')}
        </AppText>
        <ProseText
          role="heading"
          variant="hero"
          scale={isTall ? HEADLINE_SCALE : 1}
          color="onArtwork"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.header}
          style={textWidth}
        >
          {t('editions.onboarding.headline')}
        </ProseText>
        <AppText variant="bodySmall" color="onArtworkMuted" align="center" style={textWidth}>
          {t('editions.onboarding.tagline')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', paddingBottom: SIZE.artworkHorizon + SPACING.lg },
  content: { ...CONTENT_COLUMN, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  name: { marginTop: SPACING.md },
});

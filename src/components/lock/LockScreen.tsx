import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, RING_SIZE, SIZE, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { SunriseArtwork } from '../SunriseArtwork';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button would otherwise navigate the covered screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View role="dialog" aria-modal aria-label={t('device.lock.lockedTitle')} style={styles.screen}>
      <View style={[styles.sky, { paddingTop: insets.top }]}>
        <SunriseArtwork />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.message}>
          <View style={styles.badge}>
            <Icon name="lock" size="xl" color="artworkSun" />
          </View>
          <AppText role="heading" variant="title" color="onArtwork" align="center">
            {t('device.lock.lockedTitle')}
          </AppText>
          <AppText variant="bodySmall" color="onArtworkMuted" align="center">
            {t('device.lock.lockedMessage')}
          </AppText>
        </ScrollView>
      </View>
      <View style={[styles.ground, { paddingBottom: insets.bottom + SPACING.xxl }]}>
        <Button
          variant="onHeader"
          isCompact={false}
          icon="unlock"
          label={t('device.lock.unlock')}
          onPress={onUnlock}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: colors.artworkHillNear },
  sky: { flex: 1, paddingBottom: SIZE.artworkHorizon },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  badge: {
    width: RING_SIZE.lg.diameter,
    height: RING_SIZE.lg.diameter,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.artworkChip,
  },
  ground: { alignItems: 'center', paddingHorizontal: SPACING.xl },
  button: { width: SIZE.messageMaxWidth, marginEnd: 0 },
}));

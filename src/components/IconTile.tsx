import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { MAX_FONT_SCALE, RADIUS, SIZE } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon?: IconName;
  /** Up to four characters, shown when there is no `icon`. */
  text?: string;
  tone?: Tone;
  size?: 'md' | 'lg';
}

export function IconTile({ icon, text = '', tone = 'primary', size = 'md' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon name={icon} color={foreground} />
      ) : (
        <AppText
          variant={text.length > 3 ? 'caption' : 'label'}
          weight="semibold"
          color={foreground}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  md: { width: SIZE.tile, height: SIZE.tile },
  lg: { width: SIZE.tileLarge, height: SIZE.tileLarge },
});

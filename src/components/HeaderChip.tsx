import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/design';
import { useInlineLabelScaleLimit } from '@/hooks/useLargeText';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface HeaderChipProps {
  label: string;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  hasChevron?: boolean;
  onPress: () => void;
}

export function HeaderChip({
  label,
  accessibilityLabel,
  hasChevron = false,
  onPress,
}: HeaderChipProps): ReactNode {
  const styles = useStyles();
  const maxFontScale = useInlineLabelScaleLimit();
  return (
    <Touchable label={accessibilityLabel ?? label} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <AppText
          variant="label"
          weight="semibold"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size="sm" color="onHeader" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { flexShrink: 1, justifyContent: 'center', marginEnd: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.headerChip,
  },
  label: { flexShrink: 1 },
}));

import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, ICON_SIZE, RADIUS, SIZE, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  /** A color value shown as a dot, such as `colors.swatch.yellow`. */
  dotColor?: string;
  /** Use `radio` inside a `radiogroup` when exactly one chip is selected. */
  role?: 'checkbox' | 'radio';
  /** Marks a chip that opens a list of choices. */
  hasChevron?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function FilterChip({
  label,
  isSelected,
  dotColor,
  role = 'checkbox',
  hasChevron = false,
  onPress,
  style,
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="check" size="sm" color="primary" />}
        {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xxs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  dot: { width: ICON_SIZE.xs, height: ICON_SIZE.xs, borderRadius: RADIUS.full },
  label: { flexShrink: 1 },
}));

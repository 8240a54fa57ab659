import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/design';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** With a narrower window, at the default text size, four segments form two columns. */
const MIN_SINGLE_LINE_WIDTH = 280;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tablist` switches the content below; `radiogroup` sets a value. */
  role?: 'tablist' | 'radiogroup';
  style?: StyleProp<ViewStyle>;
}

/** Segments take the width of their labels and wrap to a second line instead of clipping. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tablist',
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasManyOptions = options.length > 3;
  const isCompact = useIsCompactWidth() && hasManyOptions;
  const hasTwoColumns = hasManyOptions && width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const isTabList = role === 'tablist';
  return (
    <View role={role} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role={isTabList ? 'tab' : 'radio'}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasTwoColumns && styles.column]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isCompact ? 'caption' : 'label'}
                weight="medium"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.xs },
  column: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.primary },
}));

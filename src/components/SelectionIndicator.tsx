import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { Icon } from './Icon';

export type SelectionRole = 'switch' | 'radio' | 'checkbox';

/** Draws the state of a row that is itself the control; a native Switch would be a nested control. */
export function SelectionIndicator({
  type,
  isChecked,
}: {
  type: SelectionRole;
  isChecked: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles[type], isChecked && styles.checked]}>
      {type === 'switch' && <View style={[styles.thumb, isChecked && styles.checkedThumb]} />}
      {type !== 'switch' && isChecked && <Icon name="check" size="sm" color="onPrimary" />}
    </View>
  );
}

const MARK_STYLE = {
  width: SPACING.xl,
  height: SPACING.xl,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const useStyles = createStyleHook(({ colors }) => ({
  frame: { borderWidth: BORDER_WIDTH.thick, borderColor: colors.outline, borderRadius: RADIUS.full },
  radio: MARK_STYLE,
  checkbox: { ...MARK_STYLE, borderRadius: RADIUS.pill },
  switch: { width: SIZE.switchWidth, padding: BORDER_WIDTH.thin, backgroundColor: colors.fill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: SIZE.switchThumb,
    height: SIZE.switchThumb,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
}));

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { BORDER_WIDTH, OPACITY, RADIUS, SIZE, SPACING } from '@/constants/design';
import { FONT_FAMILY } from '@/constants/fonts';
import { toReferenceDate } from '@/domain/timeOfDay';
import type { TimePickerProps } from '@/platform/PlatformServices';

/** iOS has a compact control of its own. Android has only a dialog, so a button opens it. */
export function TimePicker({
  label,
  time,
  formattedTime,
  locale,
  isDark,
  accentColor,
  onChange,
}: TimePickerProps): ReactElement {
  const pickerProps = {
    mode: 'time' as const,
    value: toReferenceDate(time),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'HH:mm')),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        accentColor={accentColor}
        display="compact"
        locale={locale}
        themeVariant={isDark ? 'dark' : 'light'}
      />
    );
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: formattedTime }}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={({ pressed }) => [styles.button, { borderColor: accentColor }, pressed && styles.pressed]}
    >
      <Text style={[styles.time, { color: accentColor }]}>{formattedTime}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderWidth: BORDER_WIDTH.thin,
    borderRadius: RADIUS.button,
  },
  pressed: { opacity: OPACITY.pressed },
  time: { fontFamily: FONT_FAMILY.sans.semibold, includeFontPadding: false },
});

import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from './useTheme';

/** Returns the props that give a TextInput's placeholder, caret, selection and keyboard the theme's colors. */
export function useInputColors(): TextInputProps {
  const { colors, isDark } = useTheme();
  return {
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    // iOS derives its caret and a translucent highlight from this color. Android would draw it opaque.
    selectionColor: Platform.OS === 'ios' ? colors.primary : undefined,
    keyboardAppearance: isDark ? 'dark' : 'light',
  };
}

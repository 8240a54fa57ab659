import { useState, type Ref, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/design';
import type { Direction } from '@/domain/language';
import { useInputColors } from '@/hooks/useInputColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { getInputAlignmentStyle, useInterfaceFont } from './textStyles';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  error?: string | null;
  /** The default is the layout direction. Use `ltr` for an email address or a code. */
  direction?: Direction;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  direction,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const inputColors = useInputColors();
  const layoutDirection = useLayoutDirection();
  // A lineHeight shifts the text of a single-line input off center on iOS.
  const { fontFamily, fontSize } = useInterfaceFont('body');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputColors}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily, fontSize },
          getInputAlignmentStyle(direction ?? layoutDirection),
          isFocused && styles.focused,
          error ? styles.invalid : undefined,
          style,
        ]}
      />
      {error ? (
        <AppText role="alert" aria-live="polite" variant="bodySmall" color="error">
          {error}
        </AppText>
      ) : null}
      {!error && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: BORDER_WIDTH.thin },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));

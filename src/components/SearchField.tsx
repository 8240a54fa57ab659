import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/design';
import { useInputColors } from '@/hooks/useInputColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { createStyleHook } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { detectTextDirection, getInputAlignmentStyle, useInterfaceFont } from './textStyles';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** Fills the remaining width of a row; intended as the child of a Header. */
export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputColors = useInputColors();
  const { fontFamily, fontSize } = useInterfaceFont('body');
  const direction = detectTextDirection(props.value, useLayoutDirection());
  return (
    <View style={styles.field}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...inputColors}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE.header}
        {...props}
        style={[styles.input, { fontFamily, fontSize }, getInputAlignmentStyle(direction)]}
      />
      {props.value !== '' && (
        <IconButton icon="x" label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.xs,
    paddingStart: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: isDark ? colors.fill : colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
}));

import { memo, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import type { FontWeight, TextVariant } from '@/constants/fonts';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useTheme } from '@/hooks/useTheme';

import { getTextAlignmentStyle, useInterfaceFont, type TextAlignment } from './textStyles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the weight of the variant. */
  weight?: FontWeight;
  color?: ColorRole;
  align?: TextAlignment;
}

/** Interface text, in the language and direction of the layout. */
export const AppText = memo(function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const font = useInterfaceFont(variant, weight);
  const alignment = getTextAlignmentStyle(useLayoutDirection(), align);
  return <Text {...props} style={[font, alignment, { color: colors[color] }, style]} />;
});

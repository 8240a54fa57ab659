import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useTheme } from '@/hooks/useTheme';

import {
  detectTextDirection,
  getProseFont,
  getTextAlignmentStyle,
  type ProseOptions,
  type TextAlignment,
} from './textStyles';

interface ProseTextProps extends TextProps, Partial<ProseOptions> {
  color?: ColorRole;
  align?: TextAlignment;
}

/** Scripture and the reader's own writing. Without `direction`, the first letter of a string child decides. */
export function ProseText({
  direction,
  variant,
  scale,
  typeface,
  isItalic,
  color = 'text',
  align,
  style,
  ...props
}: ProseTextProps): ReactNode {
  const { colors } = useTheme();
  const layoutDirection = useLayoutDirection();
  const text = typeof props.children === 'string' ? props.children : '';
  const textDirection = direction ?? detectTextDirection(text, layoutDirection);
  const font = getProseFont({ direction: textDirection, variant, scale, typeface, isItalic });
  const alignment = getTextAlignmentStyle(textDirection, align);
  return <Text {...props} style={[font, alignment, { color: colors[color] }, style]} />;
}

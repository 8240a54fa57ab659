import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import { memo, type ReactNode } from 'react';

import type { ColorRole } from '@/constants/colors';
import { ICON_SIZE } from '@/constants/design';
import { useMirrorStyle } from '@/hooks/useLayoutDirection';
import { useTheme } from '@/hooks/useTheme';

export type IconName = FeatherIconName;

const DIRECTIONAL_ICON_PATTERN = /left|right|^(log-in|log-out|send|list|external-link|bar-chart)$/;

interface IconProps {
  /** For a directional glyph, the name that is correct in a left-to-right layout. */
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorRole;
}

/** A decorative glyph: the enclosing control carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const mirrorStyle = useMirrorStyle();
  return (
    <Feather
      aria-hidden
      name={name}
      size={ICON_SIZE[size]}
      color={colors[color]}
      style={DIRECTIONAL_ICON_PATTERN.test(name) ? mirrorStyle : undefined}
    />
  );
});

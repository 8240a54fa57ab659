import { createContext, useContext, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { Direction } from '@/domain/language';

const LayoutDirectionContext = createContext<Direction>('ltr');

const MIRROR_STYLE = { transform: [{ scaleX: -1 }] };

export function LayoutDirectionProvider({
  direction,
  children,
}: {
  direction: Direction;
  children: ReactNode;
}): ReactNode {
  return <LayoutDirectionContext value={direction}>{children}</LayoutDirectionContext>;
}

export function useLayoutDirection(): Direction {
  return useContext(LayoutDirectionContext);
}

/** Flips a drawing horizontally in a right-to-left layout. */
export function useMirrorStyle(): Pick<ViewStyle, 'transform'> | undefined {
  return useLayoutDirection() === 'rtl' ? MIRROR_STYLE : undefined;
}

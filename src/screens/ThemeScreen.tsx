import type { ReactNode } from 'react';

export function ThemeScreen(): ReactNode {
  return null;
}

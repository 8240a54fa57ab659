import type { ReactNode } from 'react';

export function BibleScreen(): ReactNode {
  return null;
}

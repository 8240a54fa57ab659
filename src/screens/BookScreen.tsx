import type { ReactNode } from 'react';

export function BookScreen(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function EditionsScreen(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function CelebrationScreen(): ReactNode {
  return null;
}

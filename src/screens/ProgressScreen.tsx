import type { ReactNode } from 'react';

export function ProgressScreen(): ReactNode {
  return null;
}

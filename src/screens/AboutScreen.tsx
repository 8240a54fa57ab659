import type { ReactNode } from 'react';

export function AboutScreen(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function ReaderScreen(): ReactNode {
  return null;
}

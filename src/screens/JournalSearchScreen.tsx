import type { ReactNode } from 'react';

export function JournalSearchScreen(): ReactNode {
  return null;
}

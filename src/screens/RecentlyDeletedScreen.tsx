import type { ReactNode } from 'react';

export function RecentlyDeletedScreen(): ReactNode {
  return null;
}

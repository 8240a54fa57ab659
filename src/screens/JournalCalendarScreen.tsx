import type { ReactNode } from 'react';

export function JournalCalendarScreen(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function EditionDownloadsProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

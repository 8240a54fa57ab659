import type { ReactNode } from 'react';

export function LanguageScreen(): ReactNode {
  return null;
}

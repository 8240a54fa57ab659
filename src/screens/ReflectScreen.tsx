import type { ReactNode } from 'react';

export function ReflectScreen(): ReactNode {
  return null;
}

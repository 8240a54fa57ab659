import type { ReactNode } from 'react';

export function ReflectionScreen(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function WidgetPreview(): ReactNode {
  return null;
}

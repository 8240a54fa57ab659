import type { ReactNode } from 'react';

export function NoteEditorScreen(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

import type { ColorRole } from '@/constants/colors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';

import { ProseText } from '../ProseText';
import { detectTextDirection } from '../textStyles';

/** Returns inline content, such as an excerpt with marked search matches, for a record's whole text. */
export type RenderText = (text: string) => ReactNode;

interface TextPreviewProps {
  text: string;
  lineCount: number;
  color?: ColorRole;
  renderText?: RenderText;
}

/** The first lines of the reader's writing. Line breaks become spaces, so that no preview line is blank. */
export function TextPreview({
  text,
  lineCount,
  color = 'textMuted',
  renderText,
}: TextPreviewProps): ReactNode {
  const direction = detectTextDirection(text, useLayoutDirection());
  return (
    <ProseText variant="preview" direction={direction} color={color} numberOfLines={lineCount}>
      {renderText ? renderText(text) : text.replace(/\s+/g, ' ')}
    </ProseText>
  );
}

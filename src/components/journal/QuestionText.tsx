import type { ReactNode } from 'react';

import { useLayoutDirection } from '@/hooks/useLayoutDirection';

import { AppText, type AppTextProps } from '../AppText';
import { detectTextDirection, getTextAlignmentStyle } from '../textStyles';

/** A stored question keeps the language that it was answered in, so it sets its own direction. */
export function QuestionText({ children, ...props }: AppTextProps & { children: string }): ReactNode {
  const direction = detectTextDirection(children, useLayoutDirection());
  return (
    <AppText variant="question" {...props} style={getTextAlignmentStyle(direction)}>
      {children}
    </AppText>
  );
}

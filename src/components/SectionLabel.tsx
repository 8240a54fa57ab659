import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** The small uppercase heading of a group or a card. */
export function SectionLabel(props: Omit<AppTextProps, 'variant'>): ReactNode {
  return <AppText role="heading" variant="overline" color="textMuted" {...props} />;
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { AppText } from '../AppText';
import { Card } from '../Card';

interface ProgressCardProps {
  title: string;
  /** Short text opposite the title. */
  caption?: string;
  children: ReactNode;
}

export function ProgressCard({ title, caption, children }: ProgressCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <CaptionedLine caption={caption}>
        <AppText role="heading" variant="subheading" style={styles.text}>
          {title}
        </AppText>
      </CaptionedLine>
      {children}
    </Card>
  );
}

/** Puts `caption` at the end of the line, or below when large text leaves no room. */
export function CaptionedLine({ caption, children }: Omit<ProgressCardProps, 'title'>): ReactNode {
  return (
    <View style={styles.line}>
      {children}
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

interface BackupCardProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function BackupCard({ icon, title, message, children }: BackupCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} size="lg" />
        <View style={styles.text}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="textMuted">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  header: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
});

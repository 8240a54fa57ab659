import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export function DetailLine({
  icon,
  name,
  value,
}: {
  icon: IconName;
  name: string;
  value: string;
}): ReactNode {
  return (
    <View accessible role="group" aria-label={`${name}, ${value}`} style={styles.line}>
      <Icon name={icon} size="sm" color="primary" />
      <View style={styles.texts}>
        <AppText variant="bodySmall" style={styles.text}>
          {name}
        </AppText>
        <AppText variant="label" weight="semibold" style={styles.text}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});

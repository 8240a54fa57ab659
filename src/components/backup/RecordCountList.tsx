import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { RecordType } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const RECORD_ICONS: Record<RecordType, IconName> = {
  reflection: 'feather',
  note: 'edit-3',
  favorite: 'bookmark',
  highlight: 'edit-2',
  chapterRead: 'book-open',
  readingPlan: 'calendar',
  readingPosition: 'map-pin',
  milestone: 'award',
  textVersion: 'copy',
  settings: 'settings',
};

export type RecordCounts = Partial<Record<RecordType, number>>;

export function sumCounts(counts: RecordCounts): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

/** One line for each type in `counts`, the reader's own writing first. */
export function RecordCountList({ counts }: { counts: RecordCounts }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.list}>
      {(Object.keys(RECORD_ICONS) as RecordType[]).map((type) => {
        const count = counts[type];
        if (count === undefined) return null;
        const name = t(`device.backup.kinds.${type}`);
        return (
          <View
            key={type}
            accessible
            role="group"
            aria-label={`${name}, ${formatNumber(count)}`}
            style={styles.line}
          >
            <Icon name={RECORD_ICONS[type]} size="sm" color="primary" />
            <AppText variant="bodySmall" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="label" weight="semibold">
              {formatNumber(count)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});

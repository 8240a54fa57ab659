import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { RecordType } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';

import type { IconName } from '../Icon';
import { DetailLine } from './DetailLine';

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
        return <DetailLine key={type} icon={RECORD_ICONS[type]} name={name} value={formatNumber(count)} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { getRecordText } from '@/domain/text';
import { useFormatters } from '@/hooks/useFormatters';
import type { DeletedItem } from '@/services/journal/recentlyDeleted';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Pill } from '../Pill';
import { TextPreview } from './TextPreview';

const EXPIRY_WARNING_DAYS = 3;
const PREVIEW_LINE_COUNT = 4;

interface DeletedItemCardProps {
  deletedItem: DeletedItem;
  onRestore: () => void;
  /** Offered for an item that does not expire by itself. */
  onDiscard: () => void;
}

export function DeletedItemCard({ deletedItem, onRestore, onDiscard }: DeletedItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatReference } = useFormatters();
  const { item, daysLeft } = deletedItem;
  const localDate = item.type === 'note' ? null : item.localDate;
  const reference = formatReference(deletedItem.reference);
  const description = localDate
    ? t('journal.deleted.reflectionOf', { date: formatDate(localDate, 'dayMonthYear') })
    : t('journal.note.title');
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={localDate ? 'feather' : 'edit-3'} />
        <View style={styles.title}>
          <AppText variant="label" weight="semibold">
            {reference}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </View>
      </View>
      <TextPreview text={getRecordText(item)} lineCount={PREVIEW_LINE_COUNT} color="text" />
      <View style={styles.footer}>
        <Pill
          icon={daysLeft === null ? 'copy' : 'clock'}
          tone={daysLeft === null || daysLeft <= EXPIRY_WARNING_DAYS ? 'accent' : 'neutral'}
          label={
            daysLeft === null
              ? t('journal.versions.title')
              : t('journal.deleted.daysLeft', { count: daysLeft })
          }
          style={styles.status}
        />
        {daysLeft === null && <Button variant="text" label={t('journal.discard')} onPress={onDiscard} />}
        <Button
          variant="secondary"
          isCompact
          icon="rotate-ccw"
          label={t('journal.deleted.restore')}
          accessibilityLabel={t('journal.deleted.restoreItem', { description, reference })}
          onPress={onRestore}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  status: { flexGrow: 1 },
});

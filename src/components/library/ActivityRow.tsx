import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { getRecordText } from '@/domain/text';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenAnchor } from '@/hooks/useOpenAnchor';
import { useOpenTextRecord } from '@/hooks/useOpenTextRecord';
import type { ActivityEntry } from '@/services/activity';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { TextPreview } from '../journal/TextPreview';
import type { DeleteActionProps } from '../SwipeToDelete';
import { Touchable } from '../Touchable';

const TILES = {
  chapterRead: { icon: 'book-open', tone: 'primary' },
  reflection: { icon: 'feather', tone: 'accent' },
  note: { icon: 'edit-3', tone: 'neutral' },
} as const;

export function ActivityRow({
  entry,
  ...actionProps
}: { entry: ActivityEntry } & DeleteActionProps): ReactNode {
  const { t } = useTranslation();
  const openAnchor = useOpenAnchor();
  const openTextRecord = useOpenTextRecord();
  const { record } = entry;
  const reference = useFormatters().formatReference(entry.reference);
  const typeName = t(`search.library.activityTypes.${record.type}`);
  const text = record.type === 'chapterRead' ? undefined : getRecordText(record);
  return (
    <Card style={styles.card}>
      <Touchable
        {...actionProps}
        label={[reference, typeName, text].filter(Boolean).join(', ')}
        onPress={() => openAnchor(entry.target)}
        style={styles.main}
      >
        <IconTile {...TILES[record.type]} />
        <View style={styles.body}>
          <AppText weight="medium">{reference}</AppText>
          <AppText variant="caption" color="textMuted">
            {typeName}
          </AppText>
          {text !== undefined && <TextPreview text={text} lineCount={2} />}
        </View>
      </Touchable>
      {record.type !== 'chapterRead' && (
        <IconButton
          icon={record.type === 'note' ? 'edit-2' : 'file-text'}
          label={t(record.type === 'note' ? 'search.library.editNote' : 'search.library.openReflection', {
            reference,
          })}
          onPress={() => openTextRecord(record)}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 0 },
  main: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  body: { flex: 1 },
  action: { marginTop: SPACING.sm, marginEnd: SPACING.xs },
});

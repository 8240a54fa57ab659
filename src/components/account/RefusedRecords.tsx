import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PAGE_SIZE } from '@/constants/limits';
import { RECORD_TYPES } from '@/database/recordTables';
import { getRecordType, type SyncRecord } from '@/domain/records';
import { getRecordText, isTextRecord } from '@/domain/text';
import { useOpenTextRecord } from '@/hooks/useOpenTextRecord';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { listRefusedRecords } from '@/services/sync/pendingRecords';

import { AppText } from '../AppText';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

const EXCERPT_LENGTH = 60;

function createExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  return (
    characters.slice(0, EXCERPT_LENGTH).join('').trimEnd() + (characters.length > EXCERPT_LENGTH ? '…' : '')
  );
}

function RefusedRow({ record }: { record: SyncRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTextRecord = useOpenTextRecord();
  const title = t(`account.refused.types.${getRecordType(record)}`);
  if (!isTextRecord(record)) return <Row icon="alert-circle" tone="accent" title={title} />;

  const openRecord = (): void =>
    record.deletedAt === null ? openTextRecord(record) : navigation.navigate('RecentlyDeleted');
  return (
    <Row
      icon={record.type === 'note' ? 'edit-3' : 'feather'}
      tone="accent"
      title={title}
      subtitle={createExcerpt(getRecordText(record))}
      onPress={openRecord}
    />
  );
}

/** Lists the first records that the server refused. Renders nothing when there is none. */
export function RefusedRecords(): ReactNode {
  const { t } = useTranslation();
  const records = useStoreQuery(['refusedRecords'], RECORD_TYPES, (services) =>
    listRefusedRecords(services, PAGE_SIZE),
  ).data;
  if (!records?.length) return null;
  return (
    <>
      <RowGroup title={t('account.refused.title')}>
        {records.map((record) => (
          <RefusedRow key={record.id} record={record} />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        {t('account.refused.hint')}
      </AppText>
    </>
  );
}

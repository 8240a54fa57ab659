import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { TextVersion } from '@/domain/records';
import type { TextRecord } from '@/domain/text';
import { useFormatters } from '@/hooks/useFormatters';
import { getEditionsKey, useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { createStyleHook } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { useDeleteWithUndo, useWrite } from '@/hooks/useWrite';
import { keepVersion, listOtherVersions } from '@/services/journal/textRecords';
import { locateAnchors } from '@/services/passages';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { ProseText } from '../ProseText';
import { RetryBanner } from '../RetryBanner';
import { QuestionText } from './QuestionText';

interface OtherVersionsProps {
  record: TextRecord;
  /** Disables Keep, which would replace the editor's unsaved text. */
  hasUnsavedChanges?: boolean;
  onKept?: () => void;
}

/** The texts that lost a conflict with `record`, each with keep and discard. */
export function OtherVersions({ record, hasUnsavedChanges = false, onKept }: OtherVersionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatReference, formatTimestamp } = useFormatters();
  const active = useActiveEdition();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const showToast = useToast();
  const { data, isError, refetch } = useStoreQuery(
    ['otherVersions', record.id, record.updatedAt, getEditionsKey(active)],
    ['textVersion'],
    async (services) =>
      locateAnchors(services, active.installedEditions, await listOtherVersions(services, [record])),
  );

  async function handleKeep(version: TextVersion): Promise<void> {
    if (!(await runWrite((services) => keepVersion(services, version)))) return;
    showToast({ message: t('journal.versions.kept') });
    onKept?.();
  }

  if (isError) return <RetryBanner message={t('journal.versions.loadFailed')} onRetry={refetch} />;
  return data?.map(({ item: version, reference }) => (
    <Card key={version.id} style={styles.card}>
      <View style={[styles.row, styles.heading]}>
        <Pill tone="accent" icon="copy" label={t('journal.versions.title')} />
        <AppText variant="caption" color="textMuted">
          {formatTimestamp(version.createdAt, 'dateTime')}
        </AppText>
      </View>
      {record.type === 'reflection' && version.question !== null && version.question !== record.question && (
        <>
          <Pill label={formatReference(reference)} />
          <QuestionText variant="label">{version.question}</QuestionText>
        </>
      )}
      <ProseText selectable>{version.text}</ProseText>
      <AppText variant="caption" color="textMuted">
        {t(hasUnsavedChanges ? 'journal.versions.finishEditing' : 'journal.versions.explanation')}
      </AppText>
      <View style={styles.row}>
        <Button
          variant="secondary"
          isCompact
          icon="check"
          label={t('journal.versions.keep')}
          isDisabled={hasUnsavedChanges}
          onPress={() => void handleKeep(version)}
          style={styles.action}
        />
        <Button
          variant="text"
          label={t('journal.discard')}
          accessibilityLabel={t('journal.versions.discard')}
          onPress={() => void deleteWithUndo([version], t('journal.versions.discarded'))}
          style={styles.action}
        />
      </View>
    </Card>
  ));
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: SPACING.sm, borderColor: colors.accentBorder },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  action: { flexGrow: 1 },
  heading: { justifyContent: 'space-between' },
}));

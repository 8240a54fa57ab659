import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { getLanguageDirection, LANGUAGE_NAMES } from '@/domain/language';
import type { SettingsChanges } from '@/domain/restore';
import { toReferenceDate } from '@/domain/timeOfDay';
import { useCatalog } from '@/hooks/useCatalog';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';

import { AppText } from '../AppText';
import { DetailLine } from './DetailLine';

function EditionLine({ editionId }: { editionId: string }): ReactNode {
  const { t } = useTranslation();
  const name = useCatalog().editions?.find(({ id }) => id === editionId)?.name ?? editionId;
  return <DetailLine icon="book-open" name={t('editions.edition')} value={name} />;
}

/** One line for each setting that a backup would change. */
export function SettingsChangeList({ changes }: { changes: SettingsChanges }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const direction = useLayoutDirection();
  const { uiLanguage, editionId, dailyGoal, reminderTime } = changes;
  return (
    <View style={styles.list}>
      {uiLanguage !== undefined && (
        <DetailLine icon="globe" name={t('editions.language.title')} value={LANGUAGE_NAMES[uiLanguage]} />
      )}
      {editionId !== undefined && <EditionLine editionId={editionId} />}
      {dailyGoal !== undefined && (
        <DetailLine
          icon="target"
          name={t('editions.goal.title')}
          value={t('editions.goal.chapters', { count: dailyGoal })}
        />
      )}
      {reminderTime !== undefined && (
        <DetailLine
          icon="bell"
          name={t('device.reminder.title')}
          value={
            reminderTime === null
              ? t('device.restore.reminderOff')
              : formatTimestamp(toReferenceDate(reminderTime).getTime(), 'time')
          }
        />
      )}
      {uiLanguage !== undefined && getLanguageDirection(uiLanguage) !== direction && (
        <AppText variant="caption" color="textMuted">
          {t('device.restore.languageAtNextLaunch')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });

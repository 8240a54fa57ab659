import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import type { JournalEntry } from '@/services/journal/reflections';

import { SectionHeading } from '../SectionHeading';
import { ReflectionCard } from './ReflectionCard';

/** A reflection's card, below the month's heading when it is the first of its month. */
export function JournalEntryRow({ entry }: { entry: JournalEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { localDate } = entry.reflection.item;
  return (
    <View style={styles.row}>
      {entry.monthCount !== undefined && (
        <SectionHeading
          title={formatDate(localDate, 'monthYear')}
          pillLabel={t('journal.list.reflectionCount', { count: entry.monthCount })}
        />
      )}
      <ReflectionCard
        reflection={entry.reflection}
        badge={entry.hasOtherVersion ? t('journal.versions.title') : undefined}
        onPress={() => navigation.navigate('Reflection', { localDate })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { DeletedItemCard } from '@/components/journal/DeletedItemCard';
import { PagedCardList } from '@/components/PagedCardList';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/design';
import { RETENTION_DAYS } from '@/constants/limits';
import { getEditionsKey, useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { useDeleteWithUndo, useWrite } from '@/hooks/useWrite';
import type { StackScreenProps } from '@/navigation/routes';
import { listDeletedItems, type RestorableRecord, restoreItem } from '@/services/journal/recentlyDeleted';
import { recordAllMilestones } from '@/services/milestones';

export function RecentlyDeletedScreen({ navigation }: StackScreenProps<'RecentlyDeleted'>): ReactNode {
  const { t } = useTranslation();
  const active = useActiveEdition();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const showToast = useToast();
  const { data, isError, refetch } = useStoreQuery(
    ['deletedItems', useToday(), getEditionsKey(active)],
    ['reflection', 'note', 'textVersion'],
    (services) => listDeletedItems(services, active),
  );
  const explanation = t('journal.deleted.explanation', { count: RETENTION_DAYS });

  function handleRestore(item: RestorableRecord): Promise<boolean> {
    return runWrite(async (services) => {
      showToast({ message: t(`journal.deleted.restored.${await restoreItem(services, item)}`) });
      // A restored date can complete a streak. The next reflection records a milestone that fails here.
      await recordAllMilestones(services).catch(console.warn);
    });
  }

  return (
    <Screen header={<Header title={t('journal.deleted.title')} onBack={() => navigation.goBack()} />}>
      <PagedCardList
        // The retention period bounds the list, so it is one page.
        list={{ items: data, isError, loadMore: () => undefined, retry: () => void refetch() }}
        getKey={({ item }) => item.id}
        renderItem={(deletedItem) => (
          <DeletedItemCard
            deletedItem={deletedItem}
            onRestore={() => void handleRestore(deletedItem.item)}
            onDiscard={() => void deleteWithUndo([deletedItem.item], t('journal.versions.discarded'))}
          />
        )}
        header={data?.length ? <Banner message={explanation} style={styles.banner} /> : undefined}
        paddingTop={SPACING.lg}
        emptyState={
          <EmptyState
            icon="trash-2"
            title={t('journal.deleted.empty')}
            message={explanation}
            action={{ label: t('journal.goBack'), variant: 'secondary', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });

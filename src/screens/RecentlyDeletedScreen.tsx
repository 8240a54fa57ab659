import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Header } from '@/components/Header';
import { DeletedItemCard } from '@/components/journal/DeletedItemCard';
import { Screen, ScrollScreen, useListContentStyle } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { RETENTION_DAYS } from '@/constants/limits';
import { getEditionsKey, useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { useDeleteWithUndo, useWrite } from '@/hooks/useWrite';
import type { StackScreenProps } from '@/navigation/routes';
import { listDeletedItems, type RestorableRecord, restoreItem } from '@/services/journal/recentlyDeleted';
import { recordStreakMilestones } from '@/services/milestones';

export function RecentlyDeletedScreen({ navigation }: StackScreenProps<'RecentlyDeleted'>): ReactNode {
  const { t } = useTranslation();
  const active = useActiveEdition();
  const contentStyle = useListContentStyle();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const showToast = useToast();
  const { data, isPending, isError, isSuccess, refetch } = useStoreQuery(
    ['deletedItems', useToday(), getEditionsKey(active)],
    ['reflection', 'note', 'textVersion'],
    (services) => listDeletedItems(services, active),
  );
  const header = <Header title={t('journal.deleted.title')} onBack={() => navigation.goBack()} />;
  const explanation = t('journal.deleted.explanation', { count: RETENTION_DAYS });

  function handleRestore(item: RestorableRecord): Promise<boolean> {
    return runWrite(async (services) => {
      showToast({ message: t(`journal.deleted.restored.${await restoreItem(services, item)}`) });
      // A restored date can complete a streak. The next reflection records a milestone that fails here.
      await recordStreakMilestones(services).catch(console.warn);
    });
  }

  if (isError || !data?.length) {
    return (
      <ScrollScreen header={header}>
        {isPending && <SkeletonList rowCount={3} />}
        {isError && <ErrorState onRetry={refetch} />}
        {isSuccess && (
          <EmptyState
            title={t('journal.deleted.empty')}
            message={explanation}
            action={{ label: t('journal.goBack'), variant: 'secondary', onPress: () => navigation.goBack() }}
          />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        data={data}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: deletedItem }) => (
          <DeletedItemCard
            deletedItem={deletedItem}
            onRestore={() => void handleRestore(deletedItem.item)}
            onDiscard={() => void deleteWithUndo([deletedItem.item], t('journal.versions.discarded'))}
          />
        )}
        ListHeaderComponent={<Banner message={explanation} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

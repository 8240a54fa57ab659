import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Header } from '@/components/Header';
import { ComparisonCard } from '@/components/reader/ComparisonCard';
import { Screen, ScrollScreen, useListContentStyle } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { toVerseKey } from '@/domain/scripture';
import { getEditionsKey, useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import type { StackScreenProps } from '@/navigation/routes';
import { compareVerses, parseVerseKeyList } from '@/services/comparison';

export function CompareScreen({ navigation, route }: StackScreenProps<'Compare'>): ReactNode {
  const { t } = useTranslation();
  const active = useActiveEdition();
  const contentStyle = useListContentStyle();
  const refs = parseVerseKeyList(route.params?.verseKeys);
  const { data, isError, refetch } = useStoreQuery(
    ['comparison', getEditionsKey(active), refs],
    [],
    (services) => compareVerses(services, active.installedEditions, refs),
  );
  const header = <Header title={t('reader.compare.title')} onBack={navigation.goBack} />;

  if (!data?.length) {
    return (
      <ScrollScreen header={header}>
        {isError && <ErrorState onRetry={refetch} />}
        {!isError && !data && <SkeletonList rowCount={3} />}
        {data && (
          <EmptyState
            icon="columns"
            title={t('reader.compare.emptyTitle')}
            message={t('reader.compare.emptyMessage')}
            action={{
              label: t('reader.compare.openBible'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Bible' }),
            }}
          />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        data={data}
        keyExtractor={({ ref }) => toVerseKey(ref)}
        renderItem={({ item }) => <ComparisonCard renderings={item.renderings} />}
        contentContainerStyle={contentStyle}
        ListFooterComponent={
          <Banner
            icon="download"
            message={t(
              active.installedEditions.length === 1
                ? 'reader.compare.oneEdition'
                : 'reader.compare.moreEditions',
            )}
            action={{
              label: t('reader.compare.openEditions'),
              onPress: () => navigation.navigate('Editions'),
            }}
          />
        }
      />
    </Screen>
  );
}

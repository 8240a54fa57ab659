import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catalog } from '@/hooks/useCatalog';

import { Banner } from '../Banner';
import { SkeletonList } from '../Skeleton';
import { DownloadFailureBanner } from './DownloadFailureBanner';

const SKELETON_ROW_COUNT = 3;

/** Explains a catalog that is loading, unreachable or empty. Renders nothing otherwise. */
export function CatalogStatus({ catalog: { editions, failure, refresh } }: { catalog: Catalog }): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: refresh };
  // The catalog refreshes by itself when the connection returns.
  if (failure) {
    return (
      <DownloadFailureBanner failure={failure} action={failure === 'server' ? retryAction : undefined} />
    );
  }
  if (!editions) return <SkeletonList rowCount={SKELETON_ROW_COUNT} />;
  return editions.length === 0 ? <Banner message={t('editions.emptyCatalog')} action={retryAction} /> : null;
}

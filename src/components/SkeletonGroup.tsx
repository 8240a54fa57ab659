import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Announces the Skeleton blocks in it as one loading indicator. */
export function SkeletonGroup(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { t } = useTranslation();
  return <View {...props} accessible role="progressbar" aria-label={t('common.loading')} aria-busy />;
}

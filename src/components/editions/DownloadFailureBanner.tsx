import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DownloadFailure } from '@/services/editions/DownloadError';

import { Banner } from '../Banner';

type DownloadFailureBannerProps = { failure: DownloadFailure } & Pick<
  ComponentProps<typeof Banner>,
  'action' | 'style'
>;

export function DownloadFailureBanner({ failure, ...props }: DownloadFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const tone = failure === 'offline' ? 'offline' : 'error';
  return <Banner {...props} tone={tone} message={t(`editions.failures.${failure}`)} />;
}

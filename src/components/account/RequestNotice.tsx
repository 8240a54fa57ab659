import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountErrorMessage } from '@/hooks/useAccountErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from '../Banner';

/** Says why a request failed, or that it cannot be sent while offline. */
export function RequestNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const message = useAccountErrorMessage(error);
  if (!useIsOnline()) return <Banner tone="offline" message={t('account.errors.offline')} />;
  return message === null ? null : <Banner tone="error" message={message} />;
}

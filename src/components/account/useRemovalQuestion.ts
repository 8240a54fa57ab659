import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useAccountLink, useSync } from '@/hooks/useSync';
import { useUnsyncedCount } from '@/hooks/useSyncStatus';

import type { ConfirmQuestion } from '../ConfirmSheet';

/** Returns the question that confirms erasing the device's records, with a warning for each possible loss. */
export function useRemovalQuestion(isBusy: boolean, onConfirm: () => void): ConfirmQuestion {
  const { t } = useTranslation();
  const unsyncedCount = useUnsyncedCount().data;
  const isSignedIn = useAccountLink().data?.status === 'signedIn';
  const isOnline = useIsOnline();
  const { failure } = useSync();
  // An acknowledged record has no backup once another device has deleted the account.
  const isAccountConfirmed = isSignedIn && isOnline && failure === null;

  const warnings: string[] = [];
  if (unsyncedCount) warnings.push(t('account.remove.unsynced', { count: unsyncedCount }));
  if (!isAccountConfirmed) warnings.push(t('account.remove.unconfirmed'));
  return {
    title: t('account.remove.question'),
    message: t('account.remove.message'),
    warning: warnings.join('\n\n'),
    actions: [
      {
        label: t('account.remove.confirm'),
        variant: 'destructive',
        icon: 'trash-2',
        isBusy,
        isDisabled: unsyncedCount === undefined,
        onPress: onConfirm,
      },
    ],
  };
}

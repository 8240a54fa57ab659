import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsyncedCount } from '@/hooks/useSyncStatus';

import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** The body of the sheet that confirms erasing the device's records. */
export function RemoveWarning({ isBusy, onConfirm }: { isBusy: boolean; onConfirm: () => void }): ReactNode {
  const { t } = useTranslation();
  const unsyncedCount = useUnsyncedCount().data;
  return (
    <>
      <AppText variant="bodySmall" color="textMuted">
        {t('account.remove.message')}
      </AppText>
      {unsyncedCount ? (
        <Banner tone="error" message={t('account.remove.unsynced', { count: unsyncedCount })} />
      ) : null}
      <Button
        variant="destructive"
        icon="trash-2"
        label={t('account.remove.confirm')}
        isBusy={isBusy}
        isDisabled={unsyncedCount === undefined}
        onPress={onConfirm}
      />
    </>
  );
}

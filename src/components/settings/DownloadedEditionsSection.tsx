import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstalledEdition } from '@/domain/scripture';
import { useEditionActions } from '@/hooks/useEditionDownloads';
import { useActiveEdition } from '@/hooks/usePreferences';

import { ConfirmSheet } from '../ConfirmSheet';
import { EditionRow } from '../editions/EditionRow';
import { IconButton } from '../IconButton';
import { RowGroup } from '../RowGroup';

function DeleteEditionButton({ edition: { id, name } }: { edition: InstalledEdition }): ReactNode {
  const { t } = useTranslation();
  const { deleteEdition } = useEditionActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDelete(): void {
    setIsConfirming(false);
    void deleteEdition(id);
  }

  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('editions.actions.delete', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('editions.deleteTitle', { name })}
        message={t('editions.deleteMessage')}
        actions={[{ label: t('common.delete'), variant: 'destructive', onPress: confirmDelete }]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DownloadedEditionsSection(): ReactNode {
  const { t } = useTranslation();
  const { edition: activeEdition, installedEditions } = useActiveEdition();
  return (
    <RowGroup title={t('editions.downloaded')}>
      {installedEditions.map((edition) =>
        edition.id === activeEdition.id ? (
          <EditionRow key={edition.id} edition={edition} badge={t('editions.inUse')} />
        ) : (
          <EditionRow
            key={edition.id}
            edition={edition}
            trailing={<DeleteEditionButton edition={edition} />}
          />
        ),
      )}
    </RowGroup>
  );
}

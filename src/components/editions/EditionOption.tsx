import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstalledEdition } from '@/domain/scripture';
import { useDownload, useEditionActions } from '@/hooks/useEditionDownloads';

import { IconButton } from '../IconButton';
import { EditionRow } from './EditionRow';

interface EditionOptionProps {
  edition: InstalledEdition;
  availability: 'installed' | 'outdated' | 'notInstalled';
  isChosen: boolean;
  onChoose: () => void;
}

/** The row chooses the edition. Its button downloads, updates, retries or cancels without choosing. */
export function EditionOption({ edition, availability, isChosen, onChoose }: EditionOptionProps): ReactNode {
  const { t } = useTranslation();
  const { id, name } = edition;
  const { startDownload, cancelDownload } = useEditionActions();
  const lastDownload = useDownload(id);
  const download = availability === 'installed' ? undefined : lastDownload;
  const isOutdated = availability === 'outdated';

  function renderButton(): ReactNode {
    if (availability === 'installed') return null;
    if (download?.status === 'downloading') {
      const label = t('editions.actions.cancel', { name });
      return <IconButton icon="x" label={label} onPress={() => void cancelDownload(id)} />;
    }
    const firstAction = isOutdated ? 'update' : 'download';
    return (
      <IconButton
        icon={download ? 'refresh-cw' : 'download'}
        color="primary"
        label={t(`editions.actions.${download ? 'retry' : firstAction}`, { name })}
        onPress={() => startDownload(id)}
      />
    );
  }

  return (
    <EditionRow
      edition={edition}
      download={download}
      badge={isOutdated && !download ? t('editions.updateAvailable') : undefined}
      role="radio"
      isChecked={isChosen}
      // An empty circle beside each download button would read as a second, competing action.
      hasIndicator={isChosen || availability !== 'notInstalled'}
      onPress={onChoose}
      trailing={renderButton()}
    />
  );
}

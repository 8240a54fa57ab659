import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstalledEdition } from '@/domain/scripture';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { EditionLicense } from './EditionLicense';

export function LicensesRow({ editions }: { editions: readonly InstalledEdition[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('editions.licenses');
  return (
    <>
      <Row icon="file-text" tone="neutral" title={title} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {editions.map((edition) => (
            <EditionLicense key={edition.id} edition={edition} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

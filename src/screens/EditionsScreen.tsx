import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogStatus } from '@/components/editions/CatalogStatus';
import { EditionOption } from '@/components/editions/EditionOption';
import { LicensesRow } from '@/components/editions/LicensesRow';
import { Header } from '@/components/Header';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/Screen';
import { sortByLanguage } from '@/domain/editions';
import { useCatalog } from '@/hooks/useCatalog';
import { useEditionActions } from '@/hooks/useEditionDownloads';
import { usePendingEditionId } from '@/hooks/usePendingEdition';
import { useActiveEdition, usePreferences } from '@/hooks/usePreferences';
import type { StackScreenProps } from '@/navigation/routes';

export function EditionsScreen({ navigation }: StackScreenProps<'Editions'>): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = usePreferences().settings;
  const { edition: activeEdition, installedEditions } = useActiveEdition();
  const chosenId = usePendingEditionId() ?? activeEdition.id;
  const { chooseEdition } = useEditionActions();
  const catalog = useCatalog();
  const catalogEditions = sortByLanguage(catalog.editions ?? [], uiLanguage);
  const availableEditions = catalogEditions.filter(
    ({ id }) => !installedEditions.some((edition) => edition.id === id),
  );

  /** A download keeps the picker open, to show its progress. */
  async function chooseInstalledEdition(editionId: string): Promise<void> {
    if ((await chooseEdition(editionId)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScrollScreen header={<Header title={t('editions.title')} onBack={navigation.goBack} />}>
      <RowGroup role="radiogroup" title={t('editions.downloaded')}>
        {installedEditions.map((edition) => {
          const latest = catalogEditions.find(({ id }) => id === edition.id);
          return (
            <EditionOption
              key={edition.id}
              edition={edition}
              availability={latest && latest.version > edition.version ? 'outdated' : 'installed'}
              isChosen={edition.id === chosenId}
              onChoose={() => void chooseInstalledEdition(edition.id)}
            />
          );
        })}
      </RowGroup>
      <CatalogStatus catalog={catalog} />
      {availableEditions.length > 0 && (
        <RowGroup role="radiogroup" title={t('editions.available')}>
          {availableEditions.map((edition) => (
            <EditionOption
              key={edition.id}
              edition={edition}
              availability="notInstalled"
              isChosen={edition.id === chosenId}
              onChoose={() => void chooseEdition(edition.id)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <LicensesRow editions={[...installedEditions, ...availableEditions]} />
      </RowGroup>
    </ScrollScreen>
  );
}

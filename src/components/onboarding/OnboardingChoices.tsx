import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CatalogEdition, sortByLanguage } from '@/domain/editions';
import type { Language } from '@/domain/language';
import type { Catalog } from '@/hooks/useCatalog';
import { usePreferences } from '@/hooks/usePreferences';
import { useWrite } from '@/hooks/useWrite';
import { changeOnboardingLanguage } from '@/services/editions/languageChoice';
import { updateSettings } from '@/services/settings';

import { CatalogStatus } from '../editions/CatalogStatus';
import { EditionRow } from '../editions/EditionRow';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { DailyGoalRow } from '../settings/DailyGoalRow';
import { LanguageList } from '../settings/LanguageList';
import { LanguageRow } from '../settings/LanguageRow';
import { Sheet } from '../Sheet';

interface OnboardingChoicesProps {
  catalog: Catalog;
  /** Undefined while there is no catalog. */
  edition: CatalogEdition | undefined;
}

export function OnboardingChoices({ catalog, edition }: OnboardingChoicesProps): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { uiLanguage } = usePreferences().settings;
  const [openSheet, setOpenSheet] = useState<'language' | 'edition' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const options = sortByLanguage(catalog.editions ?? [], uiLanguage);
  const editionTitle = t('editions.edition');
  const placeholder = t(
    catalog.failure || catalog.editions ? 'editions.onboarding.noEdition' : 'common.loading',
  );

  function chooseLanguage(language: Language): void {
    closeSheet();
    void runWrite((services) => changeOnboardingLanguage(services, language));
  }

  function chooseEdition(editionId: string): void {
    closeSheet();
    void runWrite((services) => updateSettings(services, { editionId }));
  }

  return (
    <>
      <RowGroup>
        <LanguageRow onPress={() => setOpenSheet('language')} />
        <Row
          icon="book-open"
          title={editionTitle}
          subtitle={edition?.name ?? placeholder}
          onPress={() => setOpenSheet('edition')}
        >
          {edition && !edition.testaments.includes('OT') && (
            <Pill label={t('editions.newTestamentOnly')} tone="accent" />
          )}
        </Row>
        <DailyGoalRow />
      </RowGroup>
      <Sheet isVisible={openSheet === 'language'} title={t('editions.language.title')} onClose={closeSheet}>
        <LanguageList onChoose={chooseLanguage} />
      </Sheet>
      <Sheet isVisible={openSheet === 'edition'} title={editionTitle} onClose={closeSheet}>
        <CatalogStatus catalog={catalog} />
        {options.length > 0 && (
          <RowGroup role="radiogroup" label={editionTitle}>
            {options.map((option) => (
              <EditionRow
                key={option.id}
                edition={option}
                role="radio"
                isChecked={option.id === edition?.id}
                onPress={() => chooseEdition(option.id)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}

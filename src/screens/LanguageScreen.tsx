import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ChosenEditionRow } from '@/components/editions/ChosenEditionRow';
import { Header } from '@/components/Header';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/Screen';
import { LanguageList } from '@/components/settings/LanguageList';
import { useCatalog } from '@/hooks/useCatalog';
import { useEditionActions } from '@/hooks/useEditionDownloads';
import type { StackScreenProps } from '@/navigation/routes';

export function LanguageScreen({ navigation }: StackScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  const { changeLanguage } = useEditionActions();
  // Refreshes the cached catalog, from which a language's edition is chosen.
  useCatalog();
  return (
    <ScrollScreen header={<Header title={t('editions.language.title')} onBack={navigation.goBack} />}>
      <LanguageList onChoose={(language) => void changeLanguage(language)} />
      <RowGroup>
        <ChosenEditionRow />
      </RowGroup>
      <Banner message={t('editions.language.hint')} />
    </ScrollScreen>
  );
}

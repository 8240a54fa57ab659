import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { usePreferences } from '@/hooks/usePreferences';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function LanguageList({ onChoose }: { onChoose: (language: Language) => void }): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = usePreferences().settings;
  return (
    <RowGroup role="radiogroup" label={t('editions.language.title')}>
      {LANGUAGES.map((language) => (
        <Row
          key={language}
          title={LANGUAGE_NAMES[language]}
          tileText={language.toUpperCase()}
          tone={language === uiLanguage ? 'solid' : 'primary'}
          role="radio"
          isChecked={language === uiLanguage}
          onPress={() => onChoose(language)}
        />
      ))}
    </RowGroup>
  );
}

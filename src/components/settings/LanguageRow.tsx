import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/domain/language';
import { usePreferences } from '@/hooks/usePreferences';

import { Row } from '../Row';

export function LanguageRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = usePreferences().settings;
  return (
    <Row
      icon="globe"
      title={t('editions.language.title')}
      subtitle={LANGUAGE_NAMES[uiLanguage]}
      onPress={onPress}
    />
  );
}

import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/domain/language';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters, type Formatters } from '@/i18n/formatters';
import { resolveLocale } from '@/i18n/locale';
import type { PlatformServices } from '@/platform/PlatformServices';

import { createRequiredContext } from './createRequiredContext';

const [FormattersContext, useFormatters] = createRequiredContext<Formatters>('Formatters');
export { useFormatters };

interface LocalizationProviderProps {
  platform: PlatformServices;
  language: Language;
  children: ReactNode;
}

/** Provides the translations and formatters of `language`. */
export function LocalizationProvider({ platform, language, children }: LocalizationProviderProps): ReactNode {
  const formatters = useMemo(
    () => createFormatters(resolveLocale(language, platform.getLanguageTags(), platform.getFirstWeekday())),
    [platform, language],
  );
  const i18n = useMemo(() => createI18n(formatters), [formatters]);
  return (
    <FormattersContext value={formatters}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </FormattersContext>
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Localization } from '@/i18n/localization';

import { useFormatters } from './useFormatters';

/** The identity of the result changes only with the interface language. */
export function useLocalization(): Localization {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => ({ t, formatters }), [t, formatters]);
}

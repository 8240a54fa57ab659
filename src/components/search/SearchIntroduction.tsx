import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUERY_LENGTH } from '@/constants/limits';
import type { SearchInput } from '@/hooks/useSearchInput';

import { Banner } from '../Banner';

/** Takes the place of the results while there is no search: `children`, or the reason for a refusal. */
export function SearchIntroduction({
  input,
  children,
}: {
  input: SearchInput;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  if (!input.isTooLong) return children;
  return <Banner tone="error" message={t('search.tooLong', { count: MAX_QUERY_LENGTH })} />;
}

import { getMissingEdition, type MissingEdition } from '@/services/editions/editionChoice';

import { useStoreQuery } from './useStoreQuery';

export function useMissingEdition(): MissingEdition | null {
  const { data } = useStoreQuery(
    ['missingEdition'],
    ['settings', 'editions', 'local_values'],
    getMissingEdition,
  );
  return data ?? null;
}

/** The edition that the reader chose on this device and that is not installed yet. */
export function usePendingEditionId(): string | null {
  const missingEdition = useMissingEdition();
  return missingEdition?.isChosenLocally ? missingEdition.id : null;
}

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedEdition } from '@/hooks/useCatalog';
import { usePendingEditionId } from '@/hooks/usePendingEdition';
import { useActiveEdition } from '@/hooks/usePreferences';

import { HeaderChip } from '../HeaderChip';

/** Names the chosen edition in a header, and opens the edition picker. */
export const EditionChip = memo(function EditionChip({
  hasChevron = true,
}: {
  hasChevron?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { edition } = useActiveEdition();
  const { abbreviation } = useCachedEdition(usePendingEditionId() ?? edition.id) ?? edition;
  return (
    <HeaderChip
      label={abbreviation}
      accessibilityLabel={t('editions.chipLabel', { abbreviation })}
      hasChevron={hasChevron}
      onPress={() => navigation.navigate('Editions')}
    />
  );
});

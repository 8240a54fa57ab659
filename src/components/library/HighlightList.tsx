import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HIGHLIGHT_COLORS, type HighlightColor } from '@/domain/records';
import { useTheme } from '@/hooks/useTheme';

import { EmptyState } from '../EmptyState';
import { FilterChip } from '../FilterChip';
import { FilterChipRow } from '../FilterChipRow';
import { LibraryEmptyState } from './LibraryEmptyState';
import { SavedVerseList } from './SavedVerseList';

export function HighlightList(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedColor, setSelectedColor] = useState<HighlightColor>();
  const clearFilter = (): void => setSelectedColor(undefined);
  const emptyState = selectedColor ? (
    <EmptyState
      icon="filter"
      title={t('search.library.noHighlightsInColor')}
      action={{ label: t('search.library.showAllColors'), variant: 'secondary', onPress: clearFilter }}
    />
  ) : (
    <LibraryEmptyState segment="highlights" />
  );
  return (
    <>
      <FilterChipRow label={t('search.library.colorFilter')}>
        <FilterChip
          role="radio"
          label={t('search.library.allColors')}
          isSelected={!selectedColor}
          onPress={clearFilter}
        />
        {HIGHLIGHT_COLORS.map((color) => (
          <FilterChip
            key={color}
            role="radio"
            label={t(`app.colors.${color}`)}
            dotColor={colors.swatch[color]}
            isSelected={color === selectedColor}
            onPress={() => setSelectedColor(color)}
          />
        ))}
      </FilterChipRow>
      <SavedVerseList key={selectedColor} type="highlight" color={selectedColor} emptyState={emptyState} />
    </>
  );
}

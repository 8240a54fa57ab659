import { memo, type ReactNode } from 'react';

import type { Anchor } from '@/domain/scripture';
import type { MatchedPassage } from '@/hooks/useScriptureSearch';

import { PassageCard } from '../passages/PassageCard';
import { MarkedSpans } from './MarkedSpans';

interface MatchedPassageCardProps {
  match: MatchedPassage;
  onOpen: (printed: Anchor & { editionId: string }, searchText: string) => void;
}

/** Memoized, so that a keystroke does not render the previous results again. */
export const MatchedPassageCard = memo(function MatchedPassageCard({
  match,
  onOpen,
}: MatchedPassageCardProps): ReactNode {
  const { passage, ranges, searchText } = match;
  return (
    <PassageCard
      reference={passage}
      passage={passage}
      onPress={() => onOpen({ ...passage, editionId: passage.edition.id }, searchText)}
    >
      <MarkedSpans text={passage.text} ranges={ranges} />
    </PassageCard>
  );
});

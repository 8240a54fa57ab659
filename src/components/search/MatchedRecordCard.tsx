import { memo, type ReactNode } from 'react';

import type { MatchedRecord } from '@/hooks/useJournalSearch';
import { useOpenTextRecord } from '@/hooks/useOpenTextRecord';

import { NoteCard } from '../journal/NoteCard';
import { ReflectionCard } from '../journal/ReflectionCard';
import { MarkedSpans } from './MarkedSpans';

/** Memoized, so that a keystroke does not render the previous results again. */
export const MatchedRecordCard = memo(function MatchedRecordCard({
  match,
}: {
  match: MatchedRecord;
}): ReactNode {
  const { item, excerpt } = match;
  const openTextRecord = useOpenTextRecord();
  const cardProps = { onPress: () => openTextRecord(item), renderText: () => <MarkedSpans {...excerpt} /> };
  return item.type === 'reflection' ? (
    <ReflectionCard {...cardProps} reflection={{ ...match, item }} hasFullDate />
  ) : (
    <NoteCard {...cardProps} note={{ ...match, item }} />
  );
});

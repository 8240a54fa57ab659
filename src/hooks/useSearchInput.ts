import { useEffect, useState } from 'react';

import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { countCharacters } from '@/domain/text';

/** Long enough to skip a burst of keystrokes, and too short to notice. */
const DEBOUNCE_DELAY_MS = 40;

export interface SearchInput {
  text: string;
  setText: (text: string) => void;
  isTooLong: boolean;
  /** The trimmed `text` once typing pauses. It is empty when there is nothing to search for. */
  settledText: string;
}

export function useSearchInput(): SearchInput {
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');
  const isTooLong = countCharacters(text) > MAX_QUERY_LENGTH;
  const searchableText = isTooLong ? '' : text.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(searchableText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchableText]);

  return { text, setText, isTooLong, settledText: searchableText && settledText };
}

import { useState } from 'react';

import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { countCharacters } from '@/domain/text';

export interface SearchInput {
  text: string;
  setText: (text: string) => void;
  isTooLong: boolean;
  /** The trimmed `text`. It is empty when there is nothing to search for. */
  searchText: string;
}

/** There is no debounce: a scan yields to keystrokes, and the next search aborts it. */
export function useSearchInput(): SearchInput {
  const [text, setText] = useState('');
  const isTooLong = countCharacters(text) > MAX_QUERY_LENGTH;
  return { text, setText, isTooLong, searchText: isTooLong ? '' : text.trim() };
}

import type { FeatherIconName } from '@react-native-vector-icons/feather';

import themeData from '@/data/themes.json';
import type { Language } from '@/domain/language';

export type ScriptureTheme = {
  id: string;
  icon: FeatherIconName;
  names: Record<Language, string>;
  /** Canonical (KJV) references. */
  refs: { bookId: string; chapter: number; verse: number }[];
};

export const THEMES = themeData as ScriptureTheme[];

import type { FeatherIconName } from '@react-native-vector-icons/feather';

import themeData from '@/data/themes.json';
import type { Language } from '@/domain/language';

import type { VerseRef } from './scripture';

export type ScriptureTheme = {
  id: string;
  icon: FeatherIconName;
  names: Record<Language, string>;
  refs: VerseRef[];
};

export const THEMES = themeData as ScriptureTheme[];

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  type AnnotatedChapter,
  type AnnotatedVerse,
  joinVerseTexts,
  listCanonicalRefs,
} from '@/domain/annotatedChapter';
import type { HighlightColor } from '@/domain/records';
import { toVerseKey } from '@/domain/scripture';
import { setHighlights } from '@/services/annotations';

import { useSystemDialog } from './useAppLock';
import { useSetFavorites } from './useFavorites';
import { useFormatters } from './useFormatters';
import { useActiveEdition } from './usePreferences';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useWrite } from './useWrite';

export interface VerseActions {
  /** In the edition's printed numbers. */
  reference: string;
  /** A null `color` removes the highlights. */
  setHighlight: (color: HighlightColor | null) => void;
  setSaved: (isSaved: boolean) => void;
  copyText: () => void;
  shareText: () => void;
  openComparison: () => void;
}

/** Each action applies to the own canonical verses (`getOwnRefs`) of `verses`, which are in reading order. */
export function useVerseActions(chapter: AnnotatedChapter, verses: readonly AnnotatedVerse[]): VerseActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices().platform;
  const { edition } = useActiveEdition();
  const runWrite = useWrite();
  const setFavorites = useSetFavorites();
  const showToast = useToast();
  const runSystemDialog = useSystemDialog();

  const refs = listCanonicalRefs(chapter, verses);
  const reference = useFormatters().formatVerses(
    chapter,
    verses.map(({ verse }) => verse),
  );
  const quotation = `${joinVerseTexts(chapter, verses)}\n${reference} (${edition.abbreviation})`;

  return {
    reference,
    setHighlight: (color) => void runWrite((services) => setHighlights(services, refs, color)),
    setSaved: (isSaved) => void setFavorites(refs, isSaved),
    copyText: () =>
      void sharing.copyText(quotation).then(
        () => showToast({ message: t('reader.verses.copied', { reference }), icon: 'copy' }),
        () => showToast({ message: t('reader.verses.copyFailed'), tone: 'error' }),
      ),
    shareText: () =>
      void runSystemDialog(() => sharing.shareText(quotation)).catch(() =>
        showToast({ message: t('reader.verses.shareFailed'), tone: 'error' }),
      ),
    openComparison: () => navigation.navigate('Compare', { verseKeys: refs.map(toVerseKey).join() }),
  };
}

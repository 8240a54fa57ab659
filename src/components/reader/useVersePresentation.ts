import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { scaleSize } from '@/constants/design';
import { FONT_FAMILY, TEXT_VARIANTS } from '@/constants/fonts';
import { useActiveEdition, usePreferences } from '@/hooks/usePreferences';
import { useTheme } from '@/hooks/useTheme';

import { getProseFont, getTextAlignmentStyle } from '../textStyles';
import type { VersePresentation } from './VerseRow';

export function useVersePresentation(): VersePresentation {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { textScale: scale, typeface } = usePreferences().appearance;
  const { direction, language } = useActiveEdition().edition;
  return useMemo(
    () => ({
      textStyle: {
        ...getProseFont({ direction, variant: 'reader', scale, typeface }),
        ...getTextAlignmentStyle(direction),
        color: colors.text,
      },
      numberStyle: {
        fontFamily: FONT_FAMILY.sans.semibold,
        fontSize: scaleSize(TEXT_VARIANTS.caption.fontSize * scale),
        color: colors.primary,
      },
      language,
      labels: {
        ...t('reader.verses.highlighted', { returnObjects: true }),
        saved: t('reader.verses.saved'),
        note: t('reader.verses.hasNote'),
        selected: t('reader.verses.selected'),
        openActions: t('reader.verses.openActions'),
      },
    }),
    [t, colors, direction, language, scale, typeface],
  );
}

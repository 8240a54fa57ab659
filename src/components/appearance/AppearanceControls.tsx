import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/design';
import { type Appearance, THEME_PREFERENCES } from '@/domain/appearance';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreferences } from '@/hooks/usePreferences';
import { createStyleHook } from '@/hooks/useTheme';
import { useWrite } from '@/hooks/useWrite';
import { updateAppearance } from '@/services/settings';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SectionLabel } from '../SectionLabel';
import { SegmentedControl } from '../SegmentedControl';

const TEXT_SCALES = [0.8, 0.9, 1, 1.1, 1.25, 1.4, 1.6, 1.8];
const TYPEFACES = ['serif', 'sans'] as const;

/** The theme, text size and typeface, each under its own label. It has no background or outer padding. */
export function AppearanceControls(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const { theme, textScale, typeface } = usePreferences().appearance;
  const runWrite = useWrite();
  const saveChanges = (changes: Partial<Appearance>): void =>
    void runWrite((services) => updateAppearance(services, changes));
  const smallerScale = TEXT_SCALES.filter((scale) => scale < textScale).at(-1);
  const largerScale = TEXT_SCALES.find((scale) => scale > textScale);

  return (
    <View style={styles.controls}>
      <View style={styles.field}>
        <SectionLabel>{t('reader.appearance.theme')}</SectionLabel>
        <SegmentedControl
          role="radiogroup"
          label={t('reader.appearance.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`reader.appearance.themes.${value}`),
          }))}
          value={theme}
          onChange={(value) => saveChanges({ theme: value })}
        />
      </View>
      <View style={styles.field}>
        <SectionLabel>{t('reader.appearance.textSize')}</SectionLabel>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            color="primary"
            label={t('reader.appearance.smallerText')}
            isDisabled={smallerScale === undefined}
            onPress={() => saveChanges({ textScale: smallerScale })}
            style={styles.stepperButton}
          />
          <AppText variant="label" weight="semibold" align="center" aria-live="polite">
            {formatPercent(textScale * 100, 0)}
          </AppText>
          <IconButton
            icon="plus"
            color="primary"
            label={t('reader.appearance.largerText')}
            isDisabled={largerScale === undefined}
            onPress={() => saveChanges({ textScale: largerScale })}
            style={styles.stepperButton}
          />
        </View>
      </View>
      <View style={styles.field}>
        <SectionLabel>{t('reader.appearance.typeface')}</SectionLabel>
        <SegmentedControl
          role="radiogroup"
          label={t('reader.appearance.typeface')}
          options={TYPEFACES.map((value) => ({ value, label: t(`reader.appearance.typefaces.${value}`) }))}
          value={typeface}
          onChange={(value) => saveChanges({ typeface: value })}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  controls: { gap: SPACING.lg },
  field: { gap: SPACING.sm },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.fill,
  },
  stepperButton: { flex: 1 },
}));

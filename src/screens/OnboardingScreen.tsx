import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DownloadFailureBanner } from '@/components/editions/DownloadFailureBanner';
import { FirstDownloadCard } from '@/components/onboarding/FirstDownloadCard';
import { OnboardingChoices } from '@/components/onboarding/OnboardingChoices';
import { WelcomeHero } from '@/components/onboarding/WelcomeHero';
import { Screen } from '@/components/Screen';
import { CONTENT_COLUMN, SPACING } from '@/constants/design';
import { proposeEdition } from '@/domain/editions';
import { useCatalog } from '@/hooks/useCatalog';
import { useDownload, useEditionActions } from '@/hooks/useEditionDownloads';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreferences } from '@/hooks/usePreferences';
import { createStyleHook } from '@/hooks/useTheme';
import { useWrite } from '@/hooks/useWrite';
import { updateSettings } from '@/services/settings';

/** The navigator replaces this screen with Today once an edition is installed. */
export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMegabytes } = useFormatters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runWrite = useWrite();
  const { startDownload, cancelDownload } = useEditionActions();
  const { settings } = usePreferences();
  const catalog = useCatalog();
  const edition = proposeEdition(catalog.editions ?? [], settings.editionId, settings.uiLanguage);
  const editionId = edition?.id ?? settings.editionId;
  const download = useDownload(editionId);
  const isDownloading = download?.status === 'downloading';
  const failure = download?.status === 'failed' ? download.failure : catalog.failure;

  async function handleContinue(): Promise<void> {
    if (await runWrite((services) => updateSettings(services, { editionId }))) startDownload(editionId);
  }

  const footer = isDownloading ? (
    <Button variant="secondary" label={t('common.cancel')} onPress={() => void cancelDownload(editionId)} />
  ) : (
    <>
      {failure && <DownloadFailureBanner failure={failure} />}
      <Button
        label={t(download ? 'common.retry' : 'editions.onboarding.continue')}
        icon={download ? 'refresh-cw' : 'arrow-right'}
        iconPosition={download ? 'start' : 'end'}
        onPress={() => void handleContinue()}
      />
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.fullWidth}>
      <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.scrollContent}>
        <WelcomeHero />
        <View style={styles.choices}>
          {isDownloading ? (
            <FirstDownloadCard editionName={edition?.name} progress={download.progress} />
          ) : (
            <OnboardingChoices catalog={catalog} edition={edition} />
          )}
          {edition && !failure && (
            <AppText variant="caption" color="textMuted" align="center">
              {t('editions.onboarding.downloadNote', {
                size: t('app.megabytes', { size: formatMegabytes(edition.sizeBytes) }),
              })}
            </AppText>
          )}
        </View>
      </ScrollView>
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fullWidth: { maxWidth: '100%' },
  scrollContent: { flexGrow: 1 },
  choices: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    marginTop: -SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  statusBarBackdrop: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.artworkSkyTop },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LicenseRow } from '@/components/about/LicenseRow';
import { AppText } from '@/components/AppText';
import { EditionLicense } from '@/components/editions/EditionLicense';
import { Header } from '@/components/Header';
import { Pill } from '@/components/Pill';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/Screen';
import { SunriseIllustration } from '@/components/SunriseIllustration';
import { scaleSize, SPACING } from '@/constants/design';
import licenses from '@/data/licenses.json';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/navigation/routes';

const EMBLEM_SIZE = scaleSize(104);

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform;
  const { installedEditions } = useActiveEdition();
  return (
    <ScrollScreen header={<Header title={t('device.about.title')} onBack={navigation.goBack} />}>
      <View style={styles.identity}>
        <SunriseIllustration size={EMBLEM_SIZE} />
        <AppText role="heading" variant="title" align="center">
          {t('app.name')}
        </AppText>
        <Pill label={t('device.about.version', { version: appVersion })} />
      </View>
      <RowGroup title={t('device.about.contentTitle')}>
        <AppText variant="bodySmall" style={styles.paragraph}>
          {t('device.about.contentMessage')}
        </AppText>
      </RowGroup>
      <RowGroup title={t('device.about.editions')}>
        {installedEditions.map((edition) => (
          <EditionLicense key={edition.id} edition={edition} />
        ))}
      </RowGroup>
      <RowGroup title={t('device.about.licenses')}>
        <LicenseRow icon="type" title={t('device.about.fonts')} license={licenses.fonts} />
        <LicenseRow icon="code" title={t('device.about.libraries')} license={licenses.libraries} />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  paragraph: { padding: SPACING.lg },
});

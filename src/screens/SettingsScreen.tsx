import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountSection } from '@/components/account/AccountSection';
import { AppearanceControls } from '@/components/appearance/AppearanceControls';
import { ChosenEditionRow } from '@/components/editions/ChosenEditionRow';
import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/Screen';
import { DailyGoalRow } from '@/components/settings/DailyGoalRow';
import { DataSection } from '@/components/settings/DataSection';
import { DownloadedEditionsSection } from '@/components/settings/DownloadedEditionsSection';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { SPACING } from '@/constants/design';
import type { StackScreenProps } from '@/navigation/routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title={t('editions.settings.title')} onBack={navigation.goBack} />}>
      <RowGroup title={t('editions.settings.reading')}>
        <LanguageRow onPress={() => navigation.navigate('Language')} />
        <ChosenEditionRow />
        <DailyGoalRow />
      </RowGroup>
      <DownloadedEditionsSection />
      <RowGroup title={t('editions.settings.appearance')}>
        <View style={styles.appearance}>
          <AppearanceControls />
        </View>
      </RowGroup>
      <ReminderSection />
      <AccountSection />
      <PrivacySection />
      <DataSection />
      <RowGroup>
        <Row icon="info" title={t('editions.settings.about')} onPress={() => navigation.navigate('About')} />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ appearance: { gap: SPACING.md, padding: SPACING.lg } });

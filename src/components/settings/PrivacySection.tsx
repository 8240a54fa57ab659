import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { usePreferences } from '@/hooks/usePreferences';
import { useSystemQuery } from '@/hooks/useSystemQuery';
import { useWrite } from '@/hooks/useWrite';
import { disableAppLock, enableAppLock } from '@/services/appLock';

import { Banner } from '../Banner';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const { isAppLockEnabled } = usePreferences();
  const runWrite = useWrite();
  const [wasRequested, setWasRequested] = useState(false);
  const { data: hasPasscode } = useSystemQuery('hasPasscode', ({ deviceAuthentication }) =>
    deviceAuthentication.isAvailable(),
  );

  function toggleLock(): void {
    const prompt = { message: t('device.lock.enablePrompt'), cancelLabel: t('common.cancel') };
    setWasRequested(!isAppLockEnabled);
    void runWrite((services) =>
      isAppLockEnabled ? disableAppLock(services) : enableAppLock(services, prompt),
    );
  }

  return (
    <RowGroup title={t('device.lock.section')}>
      <Row
        icon="lock"
        title={t('device.lock.title')}
        subtitle={t('device.lock.subtitle')}
        role="switch"
        isChecked={isAppLockEnabled}
        onPress={toggleLock}
      />
      {hasPasscode === false && (isAppLockEnabled || wasRequested) && (
        <Banner icon="unlock" message={t('device.lock.noPasscode')} style={styles.banner} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ banner: { margin: SPACING.md } });

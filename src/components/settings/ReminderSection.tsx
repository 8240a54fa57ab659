import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { toReferenceDate } from '@/domain/timeOfDay';
import { useFormatters } from '@/hooks/useFormatters';
import { useReminder } from '@/hooks/useReminder';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { Banner } from '../Banner';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp, tag } = useFormatters();
  const { colors, isDark } = useTheme();
  const { reminders, TimePicker } = useServices().platform;
  const { time, missingPermission, enableReminder, setTime } = useReminder();
  // The system's settings list an app's notifications only after its first prompt.
  const permissionAction =
    missingPermission === 'denied'
      ? { label: t('device.reminder.openSettings'), onPress: () => void reminders.openSystemSettings() }
      : { label: t('device.reminder.allow'), onPress: enableReminder };

  return (
    <RowGroup title={t('device.reminder.section')}>
      <Row
        icon="bell"
        title={t('device.reminder.title')}
        subtitle={t('device.reminder.subtitle')}
        role="switch"
        isChecked={time !== null}
        onPress={() => (time === null ? enableReminder() : setTime(null))}
      />
      {time !== null && (
        <Row
          icon="clock"
          title={t('device.reminder.time')}
          trailing={
            <TimePicker
              label={t('device.reminder.timeLabel')}
              time={time}
              formattedTime={formatTimestamp(toReferenceDate(time).getTime(), 'time')}
              locale={tag}
              isDark={isDark}
              accentColor={colors.primary}
              onChange={setTime}
            />
          }
        />
      )}
      {missingPermission && (
        <Banner
          icon="bell-off"
          message={t('device.reminder.permissionMissing')}
          action={permissionAction}
          style={styles.banner}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ banner: { margin: SPACING.md } });

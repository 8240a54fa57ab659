import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, RING_SIZE } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { Icon, type IconName } from './Icon';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the reader's words. */
  message?: string;
  icon?: IconName;
  onRetry: () => void;
  secondaryAction?: ButtonProps;
}

export function ErrorState({
  title,
  message,
  icon = 'alert-circle',
  onRetry,
  secondaryAction,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <EmptyState
      title={title ?? t('common.loadFailedTitle')}
      message={message ?? t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: () => onRetry() }}
      secondaryAction={secondaryAction}
      illustration={
        <View style={styles.badge}>
          <Icon name={icon} size="xl" color="accent" />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    width: RING_SIZE.lg.diameter,
    height: RING_SIZE.lg.diameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentTint,
  },
}));

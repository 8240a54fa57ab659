import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';

export type ConfirmAction = Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'isBusy' | 'isDisabled'> & {
  onPress: () => void;
};

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** An action does not close the sheet; its handler does. The cancel button is appended. */
  actions: readonly ConfirmAction[];
  cancelLabel?: string;
  onClose: () => void;
}

export function ConfirmSheet({ message, actions, cancelLabel, ...sheetProps }: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {message !== undefined && (
        <AppText variant="bodySmall" color="textMuted">
          {message}
        </AppText>
      )}
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
      <Button
        variant="text"
        isCompact={false}
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}

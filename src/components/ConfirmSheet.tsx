import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';

export type ConfirmAction = Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'isBusy' | 'isDisabled'> & {
  onPress: () => void;
};

export interface ConfirmQuestion {
  title: string;
  message?: string;
  warning?: string;
  /** An action does not close the sheet; its handler does. The cancel button is appended. */
  actions: readonly ConfirmAction[];
}

interface ConfirmSheetProps extends ConfirmQuestion {
  isVisible: boolean;
  /** Why an action failed. The sheet shows it, because a toast would render behind the sheet. */
  errorMessage?: string | null;
  cancelLabel?: string;
  onClose: () => void;
}

/** A busy action cannot be cancelled, so the sheet stays open for its result. */
export function ConfirmSheet({
  message,
  warning,
  actions,
  errorMessage,
  cancelLabel,
  onClose,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const isBusy = actions.some((action) => action.isBusy);
  return (
    <Sheet {...sheetProps} onClose={() => !isBusy && onClose()}>
      {message !== undefined && (
        <AppText variant="bodySmall" color="textMuted">
          {message}
        </AppText>
      )}
      {warning ? <Banner tone="error" message={warning} /> : null}
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
      <Button
        variant="text"
        isCompact={false}
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountErrorMessage } from '@/hooks/useAccountErrorMessage';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';

interface ActionSheetProps extends SheetProps {
  /** A running action cannot be cancelled, so the sheet stays open for its result. */
  isBusy: boolean;
  error: Error | null;
}

/** A confirmation that shows its own failure, because a toast would render behind it. */
export function ActionSheet({
  isBusy,
  error,
  onClose,
  children,
  ...sheetProps
}: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const errorMessage = useAccountErrorMessage(error);
  return (
    <Sheet {...sheetProps} onClose={() => !isBusy && onClose()}>
      {children}
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <Button
        variant="text"
        isCompact={false}
        label={t('common.cancel')}
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Sheet>
  );
}

import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftEditor } from '@/hooks/useDraftEditor';

import { ConfirmSheet } from '../ConfirmSheet';

/** When the draft could not be written, tries again on leaving, and asks before the text is lost. */
export function LeaveGuard({ editor }: { editor: DraftEditor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(editor.draftStatus === 'failed', async ({ data: { action } }) => {
    if (await editor.flushDraft()) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function handleLeave(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={t('journal.editor.leaveTitle')}
      message={t('journal.editor.leaveMessage')}
      actions={[{ label: t('journal.editor.leave'), variant: 'destructive', onPress: handleLeave }]}
      cancelLabel={t('journal.editor.keepWriting')}
      onClose={() => setPendingAction(null)}
    />
  );
}

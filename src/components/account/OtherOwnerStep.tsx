import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountErrorMessage } from '@/hooks/useAccountErrorMessage';
import type { SignIn } from '@/hooks/useSignIn';

import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Introduction } from './Introduction';
import { RequestNotice } from './RequestNotice';
import { useRemovalQuestion } from './useRemovalQuestion';

interface OtherOwnerStepProps {
  signIn: SignIn;
  owner: string;
  email: string;
}

/** Asks what to do with another account's records. Nothing is stored or pushed before the answer. */
export function OtherOwnerStep({ signIn, owner, email }: OtherOwnerStepProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isBusy = signIn.pendingChoice !== null;
  const errorMessage = useAccountErrorMessage(signIn.error);
  const removalQuestion = useRemovalQuestion(isBusy, () => signIn.chooseLocalRecords('remove'));
  return (
    <>
      <Introduction
        icon="users"
        title={t('account.otherOwner.title')}
        message={t('account.otherOwner.message', { owner, email })}
      />
      {!isConfirmingRemoval && signIn.error && <RequestNotice error={signIn.error} />}
      <Button
        icon="upload-cloud"
        label={t('account.otherOwner.merge')}
        isBusy={signIn.pendingChoice === 'merge'}
        onPress={() => signIn.chooseLocalRecords('merge')}
      />
      <Button
        variant="destructive"
        icon="trash-2"
        label={t('account.otherOwner.remove')}
        isDisabled={isBusy}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <Button
        variant="text"
        isCompact={false}
        label={t('common.cancel')}
        isDisabled={isBusy}
        onPress={signIn.restart}
      />
      <ConfirmSheet
        {...removalQuestion}
        isVisible={isConfirmingRemoval}
        errorMessage={errorMessage}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseEmail } from '@/domain/signInInput';
import type { SignIn } from '@/hooks/useSignIn';
import { hasErrorCode } from '@/services/api/sendRequest';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { Introduction } from './Introduction';
import { RequestNotice } from './RequestNotice';

interface EmailStepProps {
  signIn: SignIn;
  input: string;
  isExpired: boolean;
  onChangeInput: (input: string) => void;
}

export function EmailStep({ signIn, input, isExpired, onChangeInput }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const [isMalformed, setIsMalformed] = useState(false);
  const isRefused = hasErrorCode(signIn.error, 'invalid_request');

  function submitEmail(): void {
    const email = parseEmail(input);
    setIsMalformed(email === null);
    if (email !== null && !signIn.isSending) signIn.sendCode(email);
  }

  return (
    <>
      <Introduction
        title={t(isExpired ? 'account.signInAgain' : 'account.email.title')}
        message={t(isExpired ? 'account.expired' : 'account.email.message')}
      />
      <TextField
        label={t('account.email.label')}
        hint={t('account.email.hint')}
        error={isMalformed || isRefused ? t('account.errors.invalidEmail') : null}
        value={input}
        direction="ltr"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
        onChangeText={(text) => {
          setIsMalformed(false);
          signIn.clearError();
          onChangeInput(text);
        }}
      />
      <RequestNotice error={isRefused ? null : signIn.error} />
      <Button label={t('account.email.send')} icon="mail" isBusy={signIn.isSending} onPress={submitEmail} />
      <AppText variant="caption" color="textMuted" align="center">
        {t('account.email.privacy')}
      </AppText>
    </>
  );
}

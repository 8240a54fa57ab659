import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, scaleSize, SIZE, SPACING } from '@/constants/design';
import { FONT_FAMILY } from '@/constants/fonts';
import { CODE_LENGTH, parseCode } from '@/domain/signInInput';
import { useCountdown } from '@/hooks/useCountdown';
import type { SentCode, SignIn } from '@/hooks/useSignIn';
import { hasErrorCode } from '@/services/api/sendRequest';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { Introduction } from './Introduction';
import { RequestNotice } from './RequestNotice';

const RESEND_DELAY_MS = 30_000;
const CODE_PLACEHOLDER = '•'.repeat(CODE_LENGTH);
const CODE_FONT_SIZE = scaleSize(28);
const CODE_FIELD_HEIGHT = scaleSize(64);

/** Key it by `sentCode.sentAt`, so that a new code empties the field and restarts the countdown. */
export function CodeStep({ signIn, sentCode }: { signIn: SignIn; sentCode: SentCode }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const resendSeconds = useCountdown(sentCode.sentAt + RESEND_DELAY_MS);
  const isCodeRefused = hasErrorCode(signIn.error, 'invalid_code');

  function changeCode(input: string): void {
    const nextCode = parseCode(input);
    if (nextCode === code || signIn.isVerifying) return;
    setCode(nextCode);
    signIn.clearError();
    if (nextCode.length === CODE_LENGTH) signIn.submitCode(sentCode.email, nextCode);
  }

  return (
    <>
      <Introduction
        icon="mail"
        title={t('account.code.title')}
        message={t('account.code.message')}
        email={sentCode.email}
      />
      {/* One ordinary field keeps paste, autofill and screen readers working. A maxLength would cut pasted text. */}
      <TextField
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        error={isCodeRefused ? t('account.errors.invalidCode') : null}
        value={code}
        placeholder={CODE_PLACEHOLDER}
        direction="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE.header}
        onChangeText={changeCode}
        style={styles.code}
      />
      <RequestNotice error={isCodeRefused ? null : signIn.error} />
      <Button
        label={t('account.signIn')}
        isBusy={signIn.isVerifying}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => signIn.submitCode(sentCode.email, code)}
      />
      <View>
        {resendSeconds > 0 ? (
          <View style={styles.countdown}>
            <AppText variant="bodySmall" color="textMuted" align="center">
              {t('account.code.resendIn', { count: resendSeconds })}
            </AppText>
          </View>
        ) : (
          <Button
            variant="text"
            label={t('account.code.resend')}
            isBusy={signIn.isSending}
            isDisabled={signIn.isVerifying}
            onPress={() => signIn.sendCode(sentCode.email)}
          />
        )}
        <Button
          variant="text"
          label={t('account.code.changeEmail')}
          isDisabled={signIn.isSending || signIn.isVerifying}
          onPress={signIn.restart}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  code: {
    minHeight: CODE_FIELD_HEIGHT,
    fontFamily: FONT_FAMILY.sans.semibold,
    fontSize: CODE_FONT_SIZE,
    letterSpacing: SPACING.md,
    textAlign: 'center',
  },
});

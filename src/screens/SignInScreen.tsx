import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { OtherOwnerStep } from '@/components/account/OtherOwnerStep';
import { Header } from '@/components/Header';
import { ScrollScreen } from '@/components/Screen';
import { useSignIn } from '@/hooks/useSignIn';
import { useAccountLink } from '@/hooks/useSync';
import type { StackScreenProps } from '@/navigation/routes';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const link = useAccountLink().data;
  const signIn = useSignIn();
  const { sentCode, otherOwner } = signIn;
  const [emailInput, setEmailInput] = useState<string | null>(null);
  const isSignedIn = link?.status === 'signedIn';
  const isExpired = link?.status === 'expired';

  useEffect(() => {
    if (isSignedIn) navigation.replace('Account');
  }, [isSignedIn, navigation]);

  function renderStep(): ReactNode {
    if (!sentCode) {
      const input = emailInput ?? (isExpired ? link.email : '');
      return <EmailStep signIn={signIn} input={input} isExpired={isExpired} onChangeInput={setEmailInput} />;
    }
    if (otherOwner !== null)
      return <OtherOwnerStep signIn={signIn} owner={otherOwner} email={sentCode.email} />;
    return <CodeStep key={sentCode.sentAt} signIn={signIn} sentCode={sentCode} />;
  }

  return (
    <ScrollScreen
      hasTextField
      background="surface"
      header={<Header title={t('account.signIn')} onBack={navigation.goBack} />}
    >
      {renderStep()}
    </ScrollScreen>
  );
}

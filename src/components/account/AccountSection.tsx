import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountLink } from '@/hooks/useSync';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { AccountLink } from '@/services/auth/session';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

function SignedInRow({ link }: { link: AccountLink }): ReactNode {
  const navigation = useNavigation();
  const { icon, tone, title } = useSyncStatus(link.lastSyncedAt);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={link.email}
      subtitle={title}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

function SignedOutRow({ isExpired }: { isExpired: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={isExpired ? 'cloud-off' : 'cloud'}
      tone={isExpired ? 'accent' : 'primary'}
      title={t(isExpired ? 'account.signInAgain' : 'account.signIn')}
      subtitle={t(isExpired ? 'account.expired' : 'account.signInHint')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}

/** The account's part of Settings. */
export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const link = useAccountLink().data;
  return (
    <RowGroup title={t('account.title')}>
      {link?.status === 'signedIn' ? (
        <SignedInRow link={link} />
      ) : (
        <SignedOutRow isExpired={link?.status === 'expired'} />
      )}
    </RowGroup>
  );
}

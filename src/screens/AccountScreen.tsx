import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountActions } from '@/components/account/AccountActions';
import { RefusedRecords } from '@/components/account/RefusedRecords';
import { Introduction } from '@/components/account/Introduction';
import { SyncStatusCard } from '@/components/account/SyncStatusCard';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Header } from '@/components/Header';
import { ScrollScreen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { useAccountLink } from '@/hooks/useSync';
import type { StackScreenProps } from '@/navigation/routes';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const { data: link, isError, refetch } = useAccountLink();

  function renderContent(): ReactNode {
    if (link === undefined) return isError ? <ErrorState onRetry={refetch} /> : <SkeletonList rowCount={3} />;
    if (link?.status !== 'signedIn') {
      const isExpired = link?.status === 'expired';
      return (
        <EmptyState
          icon="cloud"
          title={t(isExpired ? 'account.signInAgain' : 'account.email.title')}
          message={t(isExpired ? 'account.expired' : 'account.email.message')}
          action={{ label: t('account.signIn'), onPress: () => navigation.replace('SignIn') }}
        />
      );
    }
    return (
      <>
        <Introduction icon="user" title={t('account.signedIn')} email={link.email} />
        <SyncStatusCard lastSyncedAt={link.lastSyncedAt} />
        <RefusedRecords />
        <AccountActions />
      </>
    );
  }

  return (
    <ScrollScreen header={<Header title={t('account.title')} onBack={navigation.goBack} />}>
      {renderContent()}
    </ScrollScreen>
  );
}

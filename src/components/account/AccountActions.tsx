import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { deleteAccount, signOut } from '@/services/auth/signOut';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { ActionSheet } from './ActionSheet';
import { RemoveWarning } from './RemoveWarning';

type Question = 'signOut' | 'remove' | 'delete';

/** Sign out and delete account. All questions share one sheet, since iOS cannot swap two modals. */
export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [question, setQuestion] = useState<Question>('signOut');
  const [isVisible, setIsVisible] = useState(false);
  const action = useMutation({
    mutationFn: (answered: Question) =>
      answered === 'delete'
        ? deleteAccount(services)
        : signOut(services, answered === 'remove' ? 'remove' : 'keep'),
    onSuccess: (_result, answered) =>
      showToast({ message: t(answered === 'delete' ? 'account.delete.done' : 'account.signOut.done') }),
  });
  const isBusy = action.isPending;
  const confirm = (): void => action.mutate(question);

  function askQuestion(nextQuestion: Question): void {
    action.reset();
    setQuestion(nextQuestion);
    setIsVisible(true);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="log-out"
          title={t('account.signOut.title')}
          subtitle={t('account.signOut.hint')}
          hasChevron={false}
          onPress={() => askQuestion('signOut')}
        />
        <Row
          icon="trash-2"
          title={t('account.delete.title')}
          subtitle={t('account.delete.hint')}
          isDestructive
          onPress={() => askQuestion('delete')}
        />
      </RowGroup>
      <ActionSheet
        isVisible={isVisible}
        title={t(`account.${question}.question`)}
        isBusy={isBusy}
        error={action.error}
        onClose={() => setIsVisible(false)}
      >
        {question === 'remove' ? (
          <RemoveWarning isBusy={isBusy} onConfirm={confirm} />
        ) : (
          <AppText variant="bodySmall" color="textMuted">
            {t(`account.${question}.message`)}
          </AppText>
        )}
        {question === 'signOut' && (
          <>
            <Button label={t('account.signOut.keep')} isBusy={isBusy} onPress={confirm} />
            <Button
              variant="destructive"
              label={t('account.signOut.remove')}
              isDisabled={isBusy}
              onPress={() => askQuestion('remove')}
            />
          </>
        )}
        {question === 'delete' && (
          <Button
            variant="destructive"
            icon="trash-2"
            label={t('account.delete.confirm')}
            isBusy={isBusy}
            onPress={confirm}
          />
        )}
      </ActionSheet>
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountErrorMessage } from '@/hooks/useAccountErrorMessage';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { deleteAccount, signOut } from '@/services/auth/signOut';

import { type ConfirmQuestion, ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { useRemovalQuestion } from './useRemovalQuestion';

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
  const errorMessage = useAccountErrorMessage(action.error);
  const removalQuestion = useRemovalQuestion(isBusy, confirm);

  function askQuestion(nextQuestion: Question): void {
    action.reset();
    setQuestion(nextQuestion);
    setIsVisible(true);
  }

  const questions: Record<Question, ConfirmQuestion> = {
    signOut: {
      title: t('account.signOut.question'),
      message: t('account.signOut.message'),
      actions: [
        { label: t('account.signOut.keep'), isBusy, onPress: confirm },
        {
          label: t('account.signOut.remove'),
          variant: 'destructive',
          isDisabled: isBusy,
          onPress: () => askQuestion('remove'),
        },
      ],
    },
    remove: removalQuestion,
    delete: {
      title: t('account.delete.question'),
      message: t('account.delete.message'),
      actions: [
        {
          label: t('account.delete.confirm'),
          variant: 'destructive',
          icon: 'trash-2',
          isBusy,
          onPress: confirm,
        },
      ],
    },
  };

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
      <ConfirmSheet
        {...questions[question]}
        isVisible={isVisible}
        errorMessage={errorMessage}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

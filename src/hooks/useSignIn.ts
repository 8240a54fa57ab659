import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { revokeToken } from '@/services/auth/session';
import {
  type Credentials,
  findOtherOwner,
  type LocalRecordsChoice,
  requestCode,
  startSession,
  verifyCode,
} from '@/services/auth/signIn';

import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

export interface SentCode {
  email: string;
  sentAt: number;
}

export interface SignIn {
  /** Null while the address is being entered. */
  sentCode: SentCode | null;
  /** The address of the other account whose records the device holds, while the reader chooses. */
  otherOwner: string | null;
  isSending: boolean;
  isVerifying: boolean;
  pendingChoice: LocalRecordsChoice | null;
  error: Error | null;
  sendCode: (email: string) => void;
  submitCode: (email: string, code: string) => void;
  chooseLocalRecords: (choice: LocalRecordsChoice) => void;
  clearError: () => void;
  /** Returns to the address, and gives up a verified sign-in that awaits a choice. */
  restart: () => void;
}

export function useSignIn(): SignIn {
  const services = useServices();
  const { language } = useFormatters();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [conflict, setConflict] = useState<{ credentials: Credentials; owner: string } | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const clearError = (): void => setError(null);
  const errorHandlers = { onMutate: clearError, onError: (cause: Error) => setError(cause) };

  const sending = useMutation({
    ...errorHandlers,
    mutationFn: (email: string) => requestCode(services, email, language),
    onSuccess: (_result, email) => setSentCode({ email, sentAt: services.platform.clock.now() }),
  });
  const verifying = useMutation({
    ...errorHandlers,
    mutationFn: async ({ email, code }: { email: string; code: string }) => {
      const credentials = await verifyCode(services, email, code);
      const owner = await findOtherOwner(services, credentials);
      if (owner === null) await startSession(services, credentials, 'merge');
      else setConflict({ credentials, owner });
    },
  });
  const choosing = useMutation({
    ...errorHandlers,
    mutationFn: async (choice: LocalRecordsChoice) => {
      if (conflict) await startSession(services, conflict.credentials, choice);
    },
  });

  return {
    sentCode,
    otherOwner: conflict?.owner ?? null,
    isSending: sending.isPending,
    isVerifying: verifying.isPending,
    pendingChoice: choosing.isPending ? choosing.variables : null,
    error,
    sendCode: sending.mutate,
    submitCode: (email, code) => verifying.mutate({ email, code }),
    chooseLocalRecords: choosing.mutate,
    clearError,
    restart: () => {
      if (conflict) void revokeToken(services, conflict.credentials.token);
      setConflict(null);
      setSentCode(null);
      clearError();
    },
  };
}

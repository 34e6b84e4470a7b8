import { CODE_LENGTH, SECOND } from '@bahane/domain';
import { useState } from 'react';
import { accountApi } from '../../../core/account';
import { problemOf } from '../../../core/runtime';
import { useHaptics } from '../../design';
import { useNow, useProblemText, type Routes } from '../../runtime';
import { useCodeRequest } from './useCodeRequest';

export function useCodeEntry({ email, resendAt: firstResendAt }: Routes['Code']) {
  const haptics = useHaptics();
  const problemText = useProblemText();
  const request = useCodeRequest();
  const now = useNow(SECOND);
  const [signIn, attempt] = accountApi.useSignInWithCodeMutation();
  const [resendAt, setResendAt] = useState(firstResendAt);
  const [code, setCode] = useState('');
  const [round, setRound] = useState(0);

  const startOver = () => {
    setCode('');
    setRound((previous) => previous + 1);
  };

  return {
    /** Changes whenever the boxes should be emptied. */
    round,
    code,
    setCode,
    isComplete: code.length === CODE_LENGTH,
    isChecking: attempt.isLoading || attempt.isSuccess,
    isResending: request.isSending,
    secondsToResend: Math.max(0, Math.ceil((resendAt - now) / SECOND)),
    problem: attempt.error ? problemText(attempt.error) : request.problem,
    check: async (typed: string) => {
      request.clearProblem();
      const { error } = await signIn({ email, code: typed });
      haptics.play(error ? 'warning' : 'success');
      // After a failure the code may still be right, so it stays for another try.
      if (error && problemOf(error).kind === 'refusal') startOver();
    },
    resend: async () => {
      attempt.reset();
      const nextResendAt = await request.send(email);
      if (nextResendAt === null) return;
      setResendAt(nextResendAt);
      startOver();
    },
  };
}

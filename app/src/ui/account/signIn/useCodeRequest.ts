import { CODE_RESEND_DELAY } from '@bahane/domain';
import { accountApi } from '../../../core/account';
import { problemOf } from '../../../core/runtime';
import { useLanguage, usePorts, useProblemText } from '../../runtime';

/** How long the server wants us to wait, if its refusal only means that a code is on its way. */
function waitAskedBy(error: unknown): number | null {
  const problem = problemOf(error);
  return problem.code === 'code-just-sent' ? Number(problem.details.waitMs) : null;
}

export function useCodeRequest() {
  const { clock } = usePorts();
  const language = useLanguage();
  const problemText = useProblemText();
  const [requestCode, { isLoading, error, reset }] = accountApi.useRequestCodeMutation();

  return {
    isSending: isLoading,
    problem: error && waitAskedBy(error) === null ? problemText(error) : undefined,
    clearProblem: reset,
    /** Resolves to the time from which another code may be asked for, or null if none was sent. */
    send: async (email: string): Promise<number | null> => {
      const result = await requestCode({ email, language });
      const wait = result.error ? waitAskedBy(result.error) : CODE_RESEND_DELAY;
      return wait === null ? null : clock.now() + wait;
    },
  };
}

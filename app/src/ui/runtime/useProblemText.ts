import { useTranslation } from 'react-i18next';
import { problemOf } from '../../core/runtime';

/** Words a refusal or a failure in the member's language. */
export function useProblemText() {
  const { t } = useTranslation(['runtime', 'refusals']);
  return (error: unknown): string => {
    const problem = problemOf(error);
    if (problem.kind === 'failure') return t(`failure.${problem.code}`);
    const { count } = problem.details;
    return t(`refusals:${problem.code}`, {
      replace: problem.details,
      ...(typeof count === 'number' && { count }),
    });
  };
}

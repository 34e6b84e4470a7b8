import type { AuditAction } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { problemOf } from '../../core/runtime';
import { showToast, useHaptics } from '../design';
import { useProblemText } from '../runtime';

/** Awaits a decision and says how it went. The item is settled too if another moderator was first. */
export function useDecision(onSettled: () => void) {
  const { t } = useTranslation('moderation');
  const problemText = useProblemText();
  const haptics = useHaptics();

  return async (action: AuditAction, command: Promise<{ error?: unknown }>) => {
    const { error } = await command;
    if (error && problemOf(error).code !== 'already-decided') {
      showToast(problemText(error), { tone: 'danger' });
      return;
    }
    haptics.play(error ? 'warning' : 'success');
    if (error) showToast(problemText(error), { tone: 'warning' });
    else showToast(t(`done.${action}`), { tone: 'success' });
    onSettled();
  };
}

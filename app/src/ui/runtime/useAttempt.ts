import { showToast } from '../design';
import { useProblemText } from './useProblemText';

/** Awaits a command, and says in a toast why it came to nothing. Resolves to whether it worked. */
export function useAttempt() {
  const problemText = useProblemText();
  return async (command: { unwrap(): Promise<unknown> }): Promise<boolean> => {
    try {
      await command.unwrap();
      return true;
    } catch (error) {
      showToast(problemText(error), { tone: 'danger' });
      return false;
    }
  };
}

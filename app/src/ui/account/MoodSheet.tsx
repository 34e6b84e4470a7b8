import { freshMood, HOUR, MOOD_LIFETIME, type Mood } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { accountApi } from '../../core/account';
import { Sheet, SingleChoice, useTasteOptions, type Closable } from '../design';
import { useAttempt, useNow } from '../runtime';
import { useOwnProfile } from './useOwnProfile';

/** One tap sets a mood; a tap on the chosen one clears it. */
export function MoodChoice({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation('account');
  const { moods } = useTasteOptions();
  const attempt = useAttempt();
  const stored = freshMood(useOwnProfile(), useNow());
  const [setMood, { isLoading, originalArgs }] = accountApi.useSetMoodMutation();
  const shown = isLoading ? originalArgs?.mood : stored;

  const choose = (mood: Mood) => {
    onChosen?.();
    return attempt(setMood({ mood: mood === shown ? null : mood }));
  };
  return (
    <SingleChoice
      label={t('mood.title')}
      hideLabel
      hint={t('mood.hint', { hours: MOOD_LIFETIME / HOUR })}
      options={moods}
      value={shown}
      onChange={choose}
    />
  );
}

export function MoodSheet(sheet: Closable) {
  const { t } = useTranslation('account');
  return (
    <Sheet {...sheet} title={t('mood.title')}>
      <MoodChoice onChosen={sheet.onClose} />
    </Sheet>
  );
}

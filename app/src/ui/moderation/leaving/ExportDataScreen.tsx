import { useTranslation } from 'react-i18next';
import { ownStandingApi } from '../../../core/moderation';
import { Button, Notice, Screen } from '../../design';
import { useIsOnline, useProblemText } from '../../runtime';
import { Lead } from '../Lead';
import { Points } from './Points';

export function ExportDataScreen() {
  const { t } = useTranslation(['moderation', 'account']);
  const isOnline = useIsOnline();
  const problemText = useProblemText();
  const [share, { isLoading, error }] = ownStandingApi.useShareOwnDataMutation();
  return (
    <Screen
      title={t('account:settings.export')}
      footer={
        <>
          {error && <Notice tone="danger" message={problemText(error)} />}
          <Button
            icon="download"
            label={t('export.action')}
            busy={isLoading}
            disabled={!isOnline}
            onPress={() => share(undefined)}
          />
        </>
      }
    >
      <Lead scene="shelf" title={t('export.title')} message={t('export.message')} />
      <Points
        points={[
          ['user', t('export.profile')],
          ['message-circle', t('export.people')],
          ['cup', t('export.coffee')],
          ['shield', t('export.safety')],
        ]}
      />
      <Notice icon="lock" message={t('export.caution')} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { ownStandingApi } from '../../../core/moderation';
import { FormFooter, Notice, Screen } from '../../design';
import { useProblemText } from '../../runtime';
import { Lead } from '../Lead';
import { Points } from './Points';

export function ExportDataScreen() {
  const { t } = useTranslation(['moderation', 'account']);
  const problemText = useProblemText();
  const [share, { isLoading, error }] = ownStandingApi.useShareOwnDataMutation();
  return (
    <Screen
      title={t('account:settings.export')}
      footer={
        <FormFooter
          icon="download"
          label={t('export.action')}
          problem={error && problemText(error)}
          busy={isLoading}
          onPress={() => share(undefined)}
        />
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

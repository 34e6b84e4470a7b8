import { useTranslation } from 'react-i18next';
import { ownStandingApi } from '../../../core/moderation';
import { Card, FormFooter, Notice, Points, Screen } from '../../design';
import { useProblemText } from '../../runtime';
import { Lead } from '../Lead';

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
      <Card>
        <Points
          points={[
            ['user', t('export.profile')],
            ['message-circle', t('export.people')],
            ['cup', t('export.coffee')],
            ['shield', t('export.safety')],
          ]}
        />
      </Card>
      <Notice icon="lock" message={t('export.caution')} />
    </Screen>
  );
}

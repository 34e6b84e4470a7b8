import { useTranslation } from 'react-i18next';
import { ownConduct } from '../../../core/moderation';
import { SignOutSheet, useWriteToUs } from '../../account';
import { Button, Card, ListRow, RowGroup, Screen, useSheet } from '../../design';
import { useAppNavigation, useLive, usePorts, useTimeText } from '../../runtime';
import { Lead } from '../Lead';
import { Quote } from '../Quote';

export function SuspendedScreen() {
  const { t } = useTranslation(['moderation', 'account']);
  const navigation = useAppNavigation();
  const time = useTimeText();
  const { email } = usePorts().publisher;
  const writeToUs = useWriteToUs();
  const signOutSheet = useSheet();
  const suspension = useLive(ownConduct).data?.suspension;

  return (
    <Screen footer={<Button icon="mail" label={t('suspended.appeal')} onPress={writeToUs} />}>
      <Lead
        scene="paused"
        level={1}
        title={t('suspended.title')}
        message={t('suspended.message', { email })}
      />
      {suspension && (
        <Card>
          <Quote
            by={`${t('sanction.moderatorsNote')} · ${time.day(suspension.at, 'date')}`}
            text={suspension.reason}
          />
        </Card>
      )}
      <RowGroup>
        <ListRow
          icon="file-text"
          title={t('account:legal.terms')}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <ListRow
          icon="download"
          title={t('account:settings.export')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow icon="log-out" title={t('account:signOut.action')} onPress={signOutSheet.show} />
        <ListRow
          danger
          icon="trash-2"
          title={t('account:settings.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <SignOutSheet {...signOutSheet} />
    </Screen>
  );
}

import { ERASURE_DEADLINE_DAYS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  Notice,
  Points,
  RowGroup,
  Screen,
  Section,
  useSheet,
} from '../../design';
import { useAppNavigation, useIsOnline } from '../../runtime';
import { useLeaving } from './useLeaving';

export function DeleteAccountScreen() {
  const { t } = useTranslation(['moderation', 'account']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const confirmation = useSheet();
  const { manageSubscription, pause, deleteAccount, isDeleting } = useLeaving();

  return (
    <Screen
      title={t('account:settings.delete')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          disabled={!isOnline}
          onPress={confirmation.show}
        />
      }
    >
      <Notice
        tone={manageSubscription ? 'warning' : 'info'}
        title={manageSubscription && t('deletion.subscribed')}
        message={t('deletion.subscription')}
        action={manageSubscription && { label: t('deletion.manage'), onPress: manageSubscription }}
      />
      <Section title={t('deletion.consequences')}>
        <Card>
          <Points
            points={[
              ['eye-off', t('deletion.atOnce')],
              ['calendar', t('deletion.events')],
              ['trash-2', t('deletion.erased', { days: ERASURE_DEADLINE_DAYS })],
              ['message-circle', t('deletion.kept')],
            ]}
          />
        </Card>
      </Section>
      <Section title={t('deletion.before')}>
        <RowGroup>
          {pause && (
            <ListRow
              icon="pause-circle"
              title={t('deletion.pause')}
              subtitle={t('deletion.pauseHint')}
              onPress={pause}
            />
          )}
          <ListRow
            icon="download"
            title={t('account:settings.export')}
            onPress={() => navigation.navigate('ExportData')}
          />
        </RowGroup>
      </Section>
      <ConfirmSheet
        {...confirmation}
        danger
        title={t('deletion.confirmTitle')}
        message={t(manageSubscription ? 'deletion.confirmSubscribed' : 'deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        busy={isDeleting}
        onConfirm={deleteAccount}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design';
import { useAppNavigation } from '../../runtime';
import { useWaitingInvites } from './useWaitingInvites';

export function InvitesButton() {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const waiting = useWaitingInvites();
  return (
    <IconButton
      icon="mail"
      label={t('invites.title')}
      badge={waiting.length}
      onPress={() => navigation.navigate('Invites')}
    />
  );
}

import { messageKey, partnerIn } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../account';
import { IconButton, Loadable, Screen, Spinner, useSheet } from '../../design';
import type { ScreenProps } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { useMatch } from '../thread/useMatch';
import { useLeaveChat } from '../useLeaveChat';
import { useChatPhoto } from './useChatPhoto';
import { ZoomablePhoto } from './ZoomablePhoto';

export function ChatPhotoScreen({ route }: ScreenProps<'ChatPhoto'>) {
  const { matchId, messageId, isOwn } = route.params;
  const { t } = useTranslation('chat');
  const leave = useLeaveChat();
  const menu = useSheet();
  const { id: memberId } = useOwnProfile();
  const { match } = useMatch(matchId);
  const { uri, error, refetch } = useChatPhoto(matchId, messageId, true);
  const sender = match && !isOwn ? partnerIn(match, memberId) : null;

  return (
    <Screen
      modal
      scroll={false}
      title={sender?.displayName ?? t('preview.photo')}
      actions={
        !isOwn && <IconButton icon="more-horizontal" label={t('photo.menu')} onPress={menu.show} />
      }
    >
      <Loadable data={uri} failed={Boolean(error)} onRetry={refetch} skeleton={<Spinner />}>
        {(source) => <ZoomablePhoto source={source} label={t('preview.photo')} />}
      </Loadable>
      <SafetyMenu
        {...menu}
        member={sender}
        target={{ type: 'message', id: messageKey(matchId, messageId) }}
        onBlocked={leave}
      />
    </Screen>
  );
}

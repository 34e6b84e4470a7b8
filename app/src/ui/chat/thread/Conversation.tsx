import { partnerIn, type Match } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../account';
import { Notice, Screen } from '../../design';
import { ChatMenu } from './ChatMenu';
import { ChatTitle } from './ChatTitle';
import { Composer } from './Composer';
import { MeetupBar } from './MeetupBar';
import { Thread } from './Thread';

export function Conversation({ match }: { match: Match }) {
  const { t } = useTranslation('chat');
  const partner = partnerIn(match, useOwnProfile().id);
  return (
    <Screen
      scroll={false}
      title={<ChatTitle partner={partner} score={match.score.total} />}
      actions={<ChatMenu matchId={match.id} partner={partner} />}
      toolbar={partner && <MeetupBar match={match} />}
      footer={partner ? <Composer matchId={match.id} /> : <Notice message={t('partnerLeft')} />}
    >
      <Thread match={match} partner={partner} />
    </Screen>
  );
}

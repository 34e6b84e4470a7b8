import type { MemberSummary, Relation } from '@bahane/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useSheet } from '../../design';
import { useAppNavigation } from '../../runtime';
import { AnswerButtons } from '../invites/AnswerButtons';
import { InviteButtons } from '../invites/InviteButtons';
import { NoteSheet } from '../invites/NoteSheet';
import { useInvite } from '../invites/useInvite';

function InviteStranger({ member }: { member: MemberSummary }) {
  const { invite, isInviting } = useInvite();
  const note = useSheet();
  return (
    <>
      <InviteButtons busy={isInviting} onInvite={() => invite(member)} onAddNote={note.show} />
      <NoteSheet {...note} member={member} />
    </>
  );
}

/** Goes back to the chat if the member came from it. */
function OpenChat(chat: { matchId: string }) {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const open = () => {
    const behind = navigation.getState().routes.findLast(({ name }) => name === 'Chat');
    navigation.navigate('Chat', chat, { pop: isEqual(behind?.params, chat) });
  };
  return <Button label={t('invites.openChat')} icon="message-circle" onPress={open} />;
}

/** What the viewer can do next, given where the two stand. */
export function MemberActions({ member, relation }: { member: MemberSummary; relation: Relation }) {
  const { t } = useTranslation('matching');
  switch (relation.kind) {
    case 'stranger':
      return <InviteStranger member={member} />;
    case 'invited':
      return <Notice tone="success" message={t('invite.waiting', { name: member.displayName })} />;
    case 'invitedYou':
      return <AnswerButtons inviteId={relation.inviteId} name={member.displayName} />;
    case 'matched':
      return <OpenChat matchId={relation.matchId} />;
  }
}

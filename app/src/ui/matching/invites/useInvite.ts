import type { MemberSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { matchingApi } from '../../../core/matching';
import { problemOf } from '../../../core/runtime';
import { showToast } from '../../design';
import { useUpgrade } from '../../membership';
import { useAppNavigation, useProblemText } from '../../runtime';

/** Sends an invite and shows what came of it: a toast, the match moment or the paywall. */
export function useInvite() {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const problemText = useProblemText();
  const upgrade = useUpgrade();
  const [send, { isLoading: isInviting }] = matchingApi.useSendInviteMutation();

  async function invite(member: MemberSummary, message?: string): Promise<boolean> {
    const name = member.displayName;
    try {
      const { matchId, keptFirstNote } = await send({ memberId: member.id, message }).unwrap();
      if (matchId) navigation.navigate('MatchMoment', { matchId });
      else if (keptFirstNote) showToast(t('invite.sentBefore', { name }));
      else showToast(t('invite.sent', { name }), { tone: 'success' });
      return true;
    } catch (error) {
      const { kind, code } = problemOf(error);
      if (code === 'invite-limit') {
        upgrade('invites', (isUnlocked) => isUnlocked && invite(member, message));
      } else showToast(problemText(error), { tone: kind === 'refusal' ? 'info' : 'danger' });
      return false;
    }
  }
  return { invite, isInviting };
}

import type { BlockedMember } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ownBlocks, safetyApi } from '../../core/safety';
import { showToast } from '../design';
import { useLive, useProblemText } from '../runtime';

export function useBlockedMembers() {
  const { t } = useTranslation('safety');
  const problemText = useProblemText();
  const { data, isError, refetch } = useLive(ownBlocks);
  const [unblockMember, { isLoading: isUnblocking }] = safetyApi.useUnblockMemberMutation();
  const [chosen, choose] = useState<BlockedMember>();

  async function unblock({ id, displayName: name }: BlockedMember) {
    const { error } = await unblockMember(id);
    if (error) return showToast(problemText(error), { tone: 'danger' });
    choose(undefined);
    showToast(t('unblock.done', { name }), { tone: 'success' });
  }

  const members = data === null ? [] : data?.members;
  return { members, isError, refetch, chosen, choose, unblock, isUnblocking };
}

import type { BlockedMember } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ownBlocks, safetyApi } from '../../core/safety';
import { showToast } from '../design';
import { useAttempt, useLive } from '../runtime';

export function useBlockedMembers() {
  const { t } = useTranslation('safety');
  const attempt = useAttempt();
  const { data, isError, refetch } = useLive(ownBlocks);
  const [unblockMember, { isLoading: isUnblocking }] = safetyApi.useUnblockMemberMutation();
  const [chosen, choose] = useState<BlockedMember>();

  async function unblock({ id, displayName: name }: BlockedMember) {
    if (!(await attempt(unblockMember(id)))) return;
    choose(undefined);
    showToast(t('unblock.done', { name }), { tone: 'success' });
  }

  const members = data === null ? [] : data?.members;
  return { members, isError, refetch, chosen, choose, unblock, isUnblocking };
}

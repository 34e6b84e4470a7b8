import type { MemberSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { safetyApi } from '../../core/safety';
import { showToast } from '../design';
import { useProblemText } from '../runtime';

export type NamedMember = Pick<MemberSummary, 'id' | 'displayName'>;

/** `block` tells the member how it went, and resolves to whether it did. */
export function useBlock() {
  const { t } = useTranslation('safety');
  const problemText = useProblemText();
  const [blockMember, { isLoading }] = safetyApi.useBlockMemberMutation();

  async function block(
    { id, displayName: name }: NamedMember,
    done: 'block.done' | 'report.doneAndBlocked',
  ) {
    const { error } = await blockMember({ memberId: id, knownAs: name });
    if (error)
      showToast(`${t('block.failed', { name })} ${problemText(error)}`, { tone: 'danger' });
    else showToast(t(done, { name }), { tone: 'success' });
    return !error;
  }
  return { block, isBlocking: isLoading };
}

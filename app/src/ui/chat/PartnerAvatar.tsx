import type { MemberSummary } from '@bahane/domain';
import { MemberAvatar } from '../account';
import { BlankAvatar } from '../design';

/** A deleted member leaves an empty seat. */
export function PartnerAvatar({ partner, size }: { partner: MemberSummary | null; size: number }) {
  return partner ? <MemberAvatar member={partner} size={size} /> : <BlankAvatar size={size} />;
}

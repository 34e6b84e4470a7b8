import type { MemberSummary } from '@bahane/domain';
import { Avatar } from '../design';
import { usePhotoUrl } from '../runtime';

/** Above this many points, a thumbnail would look soft on a dense screen. */
const LARGEST_THUMB = 72;

export function MemberAvatar({
  member,
  size,
}: {
  member: Omit<MemberSummary, 'id'>;
  size?: number;
}) {
  const photoUrl = usePhotoUrl(member.photoId, size && size > LARGEST_THUMB ? 'full' : 'thumb');
  return <Avatar name={member.displayName} photoUrl={photoUrl} size={size} />;
}

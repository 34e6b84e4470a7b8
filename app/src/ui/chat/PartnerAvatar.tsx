import type { MemberSummary } from '@bahane/domain';
import { MemberAvatar } from '../account';
import { colors, Icon, radius, Stack } from '../design';

/** A deleted member leaves an empty seat. */
export function PartnerAvatar({ partner, size }: { partner: MemberSummary | null; size: number }) {
  if (partner) return <MemberAvatar member={partner} size={size} />;
  const circle = {
    width: size,
    height: size,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  };
  return (
    <Stack align="center" justify="center" style={circle}>
      <Icon name="user" size={size / 2} tone="secondary" />
    </Stack>
  );
}

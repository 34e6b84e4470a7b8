export function MembershipPanel() {
  return null;
}

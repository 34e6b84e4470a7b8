export { InvitesButton } from './invites/InvitesButton';
export { MemberRow } from './member/MemberRow';

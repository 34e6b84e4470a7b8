export { MemberRow } from './member/MemberRow';

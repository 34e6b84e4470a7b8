export { MemberAvatar } from './MemberAvatar';
export { SignOutSheet } from './SignOutSheet';
export { useMood } from './useMood';
export { useOwnProfile } from './useOwnProfile';
export { useWriteToUs } from './useWriteToUs';

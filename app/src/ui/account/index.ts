export { MemberAvatar } from './MemberAvatar';
export { MoodSheet } from './MoodSheet';
export { useOwnProfile } from './useOwnProfile';

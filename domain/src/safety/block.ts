export const MAX_BLOCKED_MEMBERS = 1000;

/** The name is the one at the time of the block: afterwards neither learns more of the other. */
export interface BlockedMember {
  id: string;
  displayName: string;
  blockedAt: number;
}

/** `blockLists/{uid}`: whom a member has blocked, newest first. Only its owner reads it. */
export interface BlockList {
  members: BlockedMember[];
}

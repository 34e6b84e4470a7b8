import type { Entitlement, Profile } from '@bahane/domain';
import type { Services } from '../services';
import type { Change } from './change';
import type { ExportSection } from './exportSection';

/** What every handler, job and step works with. */
export interface Backend extends Services {
  /** Each context's share of the work that spans contexts, in context order. */
  steps: readonly Steps[];
}

type StepInChange<Fact> = (backend: Backend, change: Change, fact: Fact) => Promise<void> | void;

export interface ProfileChange {
  /** Null when the member has just finished onboarding. */
  before: Profile | null;
  after: Profile;
}

interface BlockedPair {
  blockerId: string;
  blockedId: string;
}

interface Captured {
  authorId: string | null;
  text: string;
  photoId?: string | null;
  /** As WebP, for a picture that is not a Profile's. */
  photo?: Buffer;
}

/** One kind of content that can be reported. */
export interface ReportTarget {
  /** A copy for the moderator, or null when this reporter cannot see the target. */
  capture(backend: Backend, targetId: string, reporter: Profile): Promise<Captured | null>;
  /** Takes the content down. Safe to repeat. */
  remove(backend: Backend, targetId: string): Promise<void>;
}

export interface Steps {
  /** Part of every commit to a Profile: edits, mood, pause, suspension and deletion alike. */
  profileChanged?: StepInChange<ProfileChange>;
  entitlementChanged?: StepInChange<Entitlement>;
  blocked?: StepInChange<BlockedPair>;
  unblocked?: StepInChange<BlockedPair>;
  /** Nobody has the chat any more: an unmatch or a block. */
  matchEnded?: StepInChange<{ id: string; memberIds: string[] }>;
  /** Removes what the context holds of a deleted member. Safe to repeat and to cut short. */
  erase?: (backend: Backend, memberId: string) => Promise<void>;
  /** The member's own data, by section, with nothing of others that they cannot already see. */
  exportData?: (backend: Backend, memberId: string) => Record<string, ExportSection>;
  reportTargets?: Record<string, ReportTarget>;
}

import type { Stage } from '../seed/stage';
import type { Switches } from '../standIns/switches';

export interface Phone {
  /** Null starts signed out. */
  memberId: string | null;
  /** The deep link to open, such as `/events`. */
  path?: string;
  switches?: Partial<Switches>;
}

/** The starting state of one acceptance check. It adds fresh members and leaves the rest alone. */
export interface Scenario {
  check: number;
  title: string;
  /** What to do, and what to expect. */
  steps: string;
  /** Returns the phones that take part, by a label such as "A". */
  load(stage: Stage): Promise<Record<string, Phone>>;
}

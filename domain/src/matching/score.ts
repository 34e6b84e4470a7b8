import { intersection } from 'es-toolkit/array/intersection';
import {
  freshMood,
  type BrewMethod,
  type Mood,
  type MoodState,
  type Taste,
  type TasteNote,
} from '../account';

/** The most that each part can add. */
export const SCORE_WEIGHTS = { methods: 50, tasteNotes: 30, mood: 20 } as const;
export const TOP_SCORE = SCORE_WEIGHTS.methods + SCORE_WEIGHTS.tasteNotes + SCORE_WEIGHTS.mood;

/** Every size of a union, 1 to 5, divides 60, so sixtieths of a point are whole numbers. */
const STEPS_PER_POINT = 60;

export interface Scorable extends MoodState {
  methods: readonly BrewMethod[];
  tasteNotes: readonly TasteNote[];
}

/** What two members have in common. */
export interface CommonGround extends Taste {
  mood: Mood | null;
}

export interface Compatibility {
  total: number;
  /** Whole points that add up to the total. */
  parts: Record<keyof typeof SCORE_WEIGHTS, number>;
  shared: CommonGround;
}

function overlap<Item>(a: readonly Item[], b: readonly Item[], weight: number) {
  const shared = intersection([...new Set(a)], b);
  const union = new Set([...a, ...b]).size;
  return { shared, steps: union === 0 ? 0 : (weight * STEPS_PER_POINT * shared.length) / union };
}

export function scoreCompatibility(a: Scorable, b: Scorable, now: number): Compatibility {
  const methods = overlap(a.methods, b.methods, SCORE_WEIGHTS.methods);
  const notes = overlap(a.tasteNotes, b.tasteNotes, SCORE_WEIGHTS.tasteNotes);
  const mood = freshMood(a, now) === freshMood(b, now) ? freshMood(a, now) : null;

  const forTaste = Math.round((methods.steps + notes.steps) / STEPS_PER_POINT);
  const forMethods = Math.round(methods.steps / STEPS_PER_POINT);
  const forMood = mood ? SCORE_WEIGHTS.mood : 0;
  return {
    total: forTaste + forMood,
    parts: { methods: forMethods, tasteNotes: forTaste - forMethods, mood: forMood },
    shared: { methods: methods.shared, tasteNotes: notes.shared, mood },
  };
}

import { DAY } from '../kernel';

export const BREW_METHODS = [
  'espresso',
  'pourOver',
  'coldBrew',
  'frenchPress',
  'aeroPress',
] as const;
export type BrewMethod = (typeof BREW_METHODS)[number];

export const TASTE_NOTES = ['fruity', 'chocolatey', 'nutty', 'floral', 'bold'] as const;
export type TasteNote = (typeof TASTE_NOTES)[number];

export const MOODS = ['chatty', 'focused', 'curious', 'relaxed', 'energetic'] as const;
export type Mood = (typeof MOODS)[number];

export const MOOD_LIFETIME = DAY;

export interface Taste {
  methods: BrewMethod[];
  tasteNotes: TasteNote[];
}

export interface MoodState {
  mood?: Mood | null;
  moodSetAt?: number | null;
}

export function freshMood({ mood, moodSetAt }: MoodState, now: number): Mood | null {
  return mood && typeof moodSetAt === 'number' && now - moodSetAt < MOOD_LIFETIME ? mood : null;
}

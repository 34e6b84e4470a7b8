import { compact } from 'es-toolkit/array/compact';
import { zip } from 'es-toolkit/array/zip';
import type { BrewMethod, TasteNote } from '../account';
import type { CommonGround } from '../matching';

const OPENERS_FROM_TASTE = 2;

export type OpenerTopic = BrewMethod | TasteNote | 'lastCup';

/** What a first message could be about: a shared method and note, then a question for anyone. */
export function openerTopics({ methods, tasteNotes }: CommonGround): OpenerTopic[] {
  return [...compact(zip(methods, tasteNotes).flat()).slice(0, OPENERS_FROM_TASTE), 'lastCup'];
}

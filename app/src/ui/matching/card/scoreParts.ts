import { SCORE_WEIGHTS, type Compatibility } from '@bahane/domain';
import { colors, noteColors } from '../../design';

const PARTS = [
  { name: 'methods', color: colors.accent },
  { name: 'tasteNotes', color: noteColors.floral },
  { name: 'mood', color: colors.success },
] as const;

/** The three parts of a score, in the colours that the ring and its explanation share. */
export const scoreParts = ({ parts }: Compatibility) =>
  PARTS.map((part) => ({ ...part, value: parts[part.name], most: SCORE_WEIGHTS[part.name] }));

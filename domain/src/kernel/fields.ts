import { z } from 'zod/v3';
import { isAbusive } from './abuse';

/** Safe as one segment of a Firestore path or a link, and with `_` free to join two ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

/** Names why a refinement fails; the app words it in the member's language. */
export function problem(name: string, values: Record<string, string | number> = {}) {
  return { params: { problem: name, ...values } };
}

interface TextRules {
  min?: number;
  max: number;
  multiline?: boolean;
}

// Controls, halves of an emoji, blanks that pose as letters, and marks that reverse the text.
const INVISIBLE = /(?![\t\n])\p{Cc}|\p{Cs}|[\u200b\u202a-\u202e\u2060-\u2069\u2800\u3164\ufeff]/gu;

function tidy(text: string, multiline: boolean): string {
  const visible = text.normalize('NFC').replace(INVISIBLE, '');
  return (multiline ? visible.replace(/\n{3,}/g, '\n\n') : visible.replace(/\s+/g, ' ')).trim();
}

/** Text that a member types. It is tidied before it is measured. */
export function typedText({ min = 0, max, multiline = false }: TextRules) {
  return z
    .string()
    .transform((text) => tidy(text, multiline))
    .pipe(z.string().min(min).max(max));
}

/** Typed text that strangers will read. */
export function publicText(rules: TextRules) {
  return typedText(rules).pipe(z.string().refine((text) => !isAbusive(text), problem('abusive')));
}

/** Some of the options, without repeats and in the options' own order. */
export function choiceOf<Option extends string>(options: readonly [Option, ...Option[]], min = 0) {
  return z
    .array(z.enum(options))
    .min(min)
    .max(options.length)
    .transform((chosen) => options.filter((option) => chosen.includes(option)));
}

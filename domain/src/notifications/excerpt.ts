export const EXCERPT_LENGTH = 180;

/** As much of a text as a push or a list row can show, on one line and with no emoji cut in two. */
export function excerptOf(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  if (characters.length <= EXCERPT_LENGTH) return characters.join('');
  return `${characters.slice(0, EXCERPT_LENGTH - 1).join('')}…`;
}

/** The same item for the same text, every time: variety without randomness. */
export function pickFor<Item>(text: string, items: readonly Item[]): Item | undefined {
  const hash = Array.from(text).reduce(
    (sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973,
    0,
  );
  return items[hash % items.length];
}

import { describe, expect, it } from 'vitest';
import { colors, noteColors, surfaces } from './tokens';

/** WCAG 2's least contrast for body text. */
const READABLE = 4.5;

function luminance(color: string) {
  const channel = (at: number) => {
    const level = parseInt(color.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function expectReadable(words: string, ground: string) {
  const ratio = (luminance(words) + 0.05) / (luminance(ground) + 0.05);
  expect(Math.max(ratio, 1 / ratio), `${words} on ${ground}`).toBeGreaterThanOrEqual(READABLE);
}

describe('colours', () => {
  it.each(Object.entries(surfaces))('keep every tone readable on a %s surface', (_, surface) => {
    const { inverse, ...tones } = surface.tones;
    expectReadable(inverse, tones.primary);
    for (const fill of [surface.ground, surface.panel, surface.control]) {
      for (const tone of Object.values(tones)) expectReadable(tone, fill);
    }
  });

  it('keep ink readable on every coloured fill', () => {
    const { accent, danger, gold, success, ink } = colors;
    for (const fill of [accent, danger, gold, success, ...Object.values(noteColors)]) {
      expectReadable(ink, fill);
    }
  });
});

import { expect, it } from 'vitest';
import { DARK, LIGHT } from './tokens';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const PAIRS = [
  ...['text', 'muted', 'primary', 'soon', 'overdue'].flatMap((text) =>
    ['page', 'card', 'fill'].map((ground) => [text, ground]),
  ),
  ...['primary', 'soon', 'overdue'].flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['onPrimary', 'primary'],
  ['onBand', 'band'],
];

it.each(PAIRS)('%s on %s reaches 4.5:1 in light and dark', (text, ground) => {
  for (const palette of [LIGHT, DARK]) {
    const [a, b] = [luminance(palette[text]), luminance(palette[ground])];
    expect(Math.max(a / b, b / a)).toBeGreaterThanOrEqual(4.5);
  }
});

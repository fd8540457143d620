import { describe, expect, test } from 'vitest';
import { palettes } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const toneNames = ['accent', 'good', 'note', 'caution', 'bad'];
const colorPairs = [
  ...['foreground', 'muted', ...toneNames].flatMap((name) => [
    [name, 'page'],
    [name, 'raised'],
  ]),
  ...toneNames.flatMap((name) => [
    [name, `${name}-wash`],
    ['on-accent', name],
  ]),
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  test.each(colorPairs)('%s on %s reaches 4.5:1', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});

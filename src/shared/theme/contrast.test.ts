import { getContrastRatio } from './colorMath';
import { getStopColor, getTextColorOn } from './stopColors';
import { palettes } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const stops = Array.from({ length: 20 }, (_, index) => index + 1);
const textPairs = [
  ...['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'].flatMap((text) =>
    ['background', 'surface', 'surfaceSubtle'].map((background) => [text, background]),
  ),
  ...['accent', 'success', 'warning', 'danger'].map((tone) => [tone, `${tone}Surface`]),
  ['onAccent', 'accentFill'],
  ['onInverse', 'surfaceInverse'],
];

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  test.each(textPairs)('%s is readable on %s', (text, background) => {
    const colors = palettes[scheme];
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

test.each(stops)('the number of stop %i is readable on its color', (stop) => {
  const color = getStopColor(stop);
  expect(getContrastRatio(getTextColorOn(color), color)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});

test('each of 20 stops has its own color', () => {
  expect(new Set(stops.map(getStopColor)).size).toBe(20);
});

import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { darkTheme, lightTheme, palette, type ThemeColors } from '@/constants/theme';

extend([accessibilityPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type ThemePair = [foreground: keyof ThemeColors, background: keyof ThemeColors];
type PaletteName = keyof typeof palette;

function createPairs<Name>(foregrounds: Name[], backgrounds: Name[]): [Name, Name][] {
  return foregrounds.flatMap((foreground) => backgrounds.map((background): [Name, Name] => [foreground, background]));
}

/** Returns the opaque colour of `overlay` drawn over `base`. */
function compositeColor(overlay: string, base: string): string {
  const top = colord(overlay).toRgb();
  const bottom = colord(base).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b') => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

const THEME_TEXT_PAIRS: ThemePair[] = [
  ...createPairs<keyof ThemeColors>(['text', 'mutedText', 'destructiveText'], ['screen', 'card', 'raisedCard']),
  ...createPairs<keyof ThemeColors>(['text'], ['blueTint', 'goldTint', 'peachTint', 'greenTint']),
  ['mutedText', 'segmentTrack'],
  ['successText', 'greenTint'],
  ['activeTab', 'card'],
];

const THEME_GRAPHIC_PAIRS: ThemePair[] = [
  ['activeTab', 'activeTabFill'],
  ['progressKeep', 'progressTrack'],
  ['mutedText', 'skeleton'],
];

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('in the %s theme', (_themeName, colors) => {
  test.each(THEME_TEXT_PAIRS)('%s on %s meets AA for text', (foreground, background) => {
    expect(colord(colors[foreground]).contrast(colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(THEME_GRAPHIC_PAIRS)('%s on %s meets AA for graphics', (foreground, background) => {
    expect(colord(colors[foreground]).contrast(colors[background])).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each(['white', 'gold'] as const)('%s on a toast meets AA for text', (foreground) => {
    expect(colord(palette[foreground]).contrast(colors.toast)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each([
  ...createPairs<PaletteName>(['white', 'steelPale', 'steelLight', 'gold'], ['navy', 'navyDark', 'navyDeep', 'black']),
  ...createPairs<PaletteName>(['navyDark'], ['gold', 'keep', 'aside', 'orange']),
  ...createPairs<PaletteName>(['white'], ['red']),
])('%s on %s meets AA for text', (foreground, background) => {
  expect(colord(palette[foreground]).contrast(palette[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([
  ['mediaScrim', 'white'],
  ['whiteOverlay', 'navy'],
] as const)('white on %s over %s meets AA for text', (overlay, base) => {
  const background = compositeColor(palette[overlay], palette[base]);

  expect(colord(palette.white).contrast(background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

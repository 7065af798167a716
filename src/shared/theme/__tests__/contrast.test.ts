import type { ColorToken } from '../palettes';
import { darkTheme, lightTheme } from '../themes';
import { parseHexColor, type TintToken } from '../tints';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const BACKGROUNDS: ColorToken[] = [
  'background',
  'backgroundGradientCenter',
  'surface',
  'surfaceRaised',
];
const TINTS = Object.keys(lightTheme.tints) as TintToken[];
const TEXT_COLORS: ColorToken[] = ['text', ...TINTS];
const TASK_TINTS: TintToken[] = ['waterChange', 'rootCheck', 'customTask'];
const FILLED_PAIRS: [ColorToken, ColorToken][] = [
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onInverseSurface', 'inverseSurface'],
  ['onPhotoLabel', 'photoLabel'],
  ['onPhotoLabel', 'viewerBackground'],
  ['text', 'control'],
];

function combine<First, Second>(firsts: First[], seconds: Second[]): [First, Second][] {
  return firsts.flatMap(first => seconds.map((second): [First, Second] => [first, second]));
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseHexColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG 2 contrast ratio. */
function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the WCAG reference ratio of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tints }) => {
  it.each([...combine(TEXT_COLORS, BACKGROUNDS), ...FILLED_PAIRS])(
    'keeps %s text readable on %s',
    (text, background) => {
      expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each([
    ...TINTS.map((tint): [ColorToken, TintToken] => [tint, tint]),
    ...combine<ColorToken, TintToken>(['text', 'textSecondary'], TINTS),
    ...combine<ColorToken, TintToken>(['danger'], TASK_TINTS),
    ...combine<ColorToken, TintToken>(['primary'], ['warning', 'danger']),
  ])('keeps %s text readable on the %s tint', (text, tint) => {
    expect(getContrast(colors[text], tints[tint])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(BACKGROUNDS)('keeps outlines visible on %s', background => {
    expect(getContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

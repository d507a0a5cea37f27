import { darkColors, lightColors, type ColorRole } from './theme';

type Pair = [ink: ColorRole, ground: ColorRole];

const pairs = (inks: ColorRole[], grounds: ColorRole[]) =>
  inks.flatMap((ink) => grounds.map((ground): Pair => [ink, ground]));

const TEXT_PAIRS: Pair[] = [
  ...pairs(['text', 'muted', 'accent', 'past', 'soon', 'ok'], ['background', 'surface']),
  ...pairs(['text', 'muted'], ['track']),
  ['accent', 'tint'],
  ['onAccent', 'accent'],
  ['past', 'pastTint'],
];

const GRAPHIC_PAIRS: Pair[] = [
  ...pairs(['past', 'soonBar', 'ok', 'accent'], ['track', 'surface']),
  ['outline', 'surface'],
];

// Both formulas are WCAG 2's.
function luminance(hex: string): number {
  const channel = (start: number) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries({ light: lightColors, dark: darkColors }))(
  'the %s theme meets WCAG AA',
  (_, colors) => {
    test.each(TEXT_PAIRS)('for %s text on %s', (ink, ground) => {
      expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
    });

    test.each(GRAPHIC_PAIRS)('for %s graphics on %s', (ink, ground) => {
      expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(3);
    });
  },
);

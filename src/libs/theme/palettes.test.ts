import {
  applyOpacity,
  dropKindColors,
  fixedColors,
  palettes,
  type ColorName,
} from './palettes';

/** Computes the WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = [
  'text',
  'textSecondary',
  'accentText',
  'success',
  'danger',
] as const;
const surfaces = ['background', 'surface', 'elevated'] as const;
const textPairs: (readonly [ColorName, ColorName])[] = [
  ...textColors.flatMap(text =>
    surfaces.map(surface => [text, surface] as const),
  ),
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
  ['onInverse', 'danger'],
  ['accentText', 'accentSoft'],
  ['success', 'successSoft'],
  ['danger', 'dangerSoft'],
  ['text', 'border'],
];

describe.each([
  ['dark', 5],
  ['light', 6.8],
] as const)(
  'the %s palette (minimum text contrast %d)',
  (name, minimumRatio) => {
    const palette = palettes[name];

    it.each(textPairs)('keeps %s legible on %s', (text, fill) => {
      expect(
        getContrastRatio(palette[text], palette[fill]),
      ).toBeGreaterThanOrEqual(minimumRatio);
    });

    it.each(surfaces)('outlines inputs at 3:1 on %s', surface => {
      expect(
        getContrastRatio(palette.inputBorder, palette[surface]),
      ).toBeGreaterThanOrEqual(3);
    });
  },
);

it.each(Object.entries(dropKindColors))(
  'keeps the %s color legible against charcoal',
  (_kind, color) => {
    expect(
      getContrastRatio(color, fixedColors.charcoal),
    ).toBeGreaterThanOrEqual(5);
  },
);

it('pads the alpha channel to two digits', () => {
  expect(applyOpacity('#FF9500', 0.02)).toBe('#FF950005');
});

import { colors, inverseTextColors, textColors } from '../../src/config/theme';

/** WCAG relative luminance of a grey written as #RRGGBB. */
function getLuminance(hexColor: string): number {
  const channel = parseInt(hexColor.slice(1, 3), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getContrastRatio(lighterColor: string, darkerColor: string): number {
  return (getLuminance(lighterColor) + 0.05) / (getLuminance(darkerColor) + 0.05);
}

describe.each(['primary', 'secondary', 'tertiary'])('%s text', tone => {
  test('has a contrast of 4.5 on the lightest dark surface', () => {
    expect(getContrastRatio(textColors[tone], colors.control)).toBeGreaterThanOrEqual(4.5);
  });

  test('has a contrast of 4.5 on a white surface', () => {
    expect(getContrastRatio(colors.primary, inverseTextColors[tone])).toBeGreaterThanOrEqual(4.5);
  });
});

test('every opaque colour is a grey', () => {
  const hexColors = [colors, textColors, inverseTextColors]
    .flatMap(Object.values)
    .filter(color => color.startsWith('#'));

  expect(hexColors.filter(color => !/^#(..)\1\1$/.test(color))).toEqual([]);
});

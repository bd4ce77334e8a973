import {PALETTES} from '../../src/utils/theme';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map(at => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAIRS = [
  ...['text', 'muted', 'danger'].flatMap(tone =>
    ['background', 'bar', 'card', 'input', 'note'].map(fill => [tone, fill]),
  ),
  ['on_accent', 'accent'],
  ['text', 'match'],
];

test.each(Object.entries(PALETTES))(
  '%s text has a contrast of 4.5',
  (_, palette) => {
    expect(
      PAIRS.filter(
        ([tone, fill]) => contrast(palette[tone], palette[fill]) < 4.5,
      ),
    ).toEqual([]);
  },
);

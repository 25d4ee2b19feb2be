import { darkColors, lightColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const PAIRS = [
  ...['text', 'textMuted', 'brand', 'accent', 'danger'].flatMap(text =>
    ['background', 'sheet', 'section', 'card', 'track'].map(fill => [text, fill]),
  ),
  ['placeholder', 'card'],
  ['onBrand', 'brand'],
  ['onBrandFill', 'brandFill'],
  ['onBrandSoft', 'brandSoft'],
  ['onAccentFill', 'accentFill'],
  ['danger', 'dangerSoft'],
  ['onHeroMuted', 'heroEnd'],
  ['heroAccent', 'heroEnd'],
];

test.each(Object.entries({ lightColors, darkColors }))(
  '%s give text a contrast of 4.5',
  (_, colors) => {
    expect(PAIRS.filter(([text, fill]) => getContrast(colors[text], colors[fill]) < 4.5)).toEqual(
      [],
    );
  },
);

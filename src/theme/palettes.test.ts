import { themes, toneColorNames } from '.';

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'danger', 'success'].flatMap(foreground =>
    ['background', 'surface', 'inset'].map(background => [foreground, background]),
  ),
  ...Object.values(toneColorNames).map(({ foreground, tint }) => [foreground, tint]),
  ['text', 'raised'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['brandLabel', 'brandEnd'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(['light', 'dark'])('every text colour of the %s theme has AA contrast', scheme => {
  const { colors } = themes[scheme];

  expect(TEXT_PAIRS.filter(([text, ground]) => getContrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
});

import { COLORS, getTintColor, ICON_TINTS } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

function parseColor(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** WCAG relative luminance of `layers`, which are listed from the bottom. */
function calculateLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((base, { channels, alpha }) => channels.map((value, i) => value * alpha + base[i] * (1 - alpha)), [0, 0, 0])
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, backgroundLayers) {
  const luminances = [calculateLuminance([foreground]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s scheme', (colorScheme) => {
  const colors = COLORS[colorScheme];
  const tokenPairs = ['foreground', 'foregroundMuted', 'link', 'success', 'warning', 'error'].flatMap((text) =>
    ['background', 'surface', 'surfaceElevated'].map((surface) => ({ text, surface })),
  );

  it.each(tokenPairs)('has readable $text text on $surface', ({ text, surface }) => {
    expect(calculateContrast(colors[text], [colors[surface]])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(tokenPairs)('has a readable $text badge on $surface', ({ text, surface }) => {
    const layers = [colors[surface], getTintColor(colors[text])];

    expect(calculateContrast(colors[text], layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([
    { text: 'foregroundMuted', layers: ['surface', 'controlFill'] },
    { text: 'foregroundMuted', layers: ['surfaceElevated', 'controlFill'] },
    { text: 'foregroundMuted', layers: ['tabBar'] },
    { text: 'foregroundMuted', layers: ['surfaceActive'] },
    { text: 'foreground', layers: ['selectedSegment'] },
    { text: 'background', layers: ['foreground'] },
    { text: 'background', layers: ['error'] },
  ])('has a readable $text label on $layers', ({ text, layers }) => {
    const layerColors = layers.map((token) => colors[token]);

    expect(calculateContrast(colors[text], layerColors)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(Object.keys(ICON_TINTS))('has a visible white icon on the %s tint', (tintName) => {
  expect(calculateContrast('#FFFFFF', [ICON_TINTS[tintName]])).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
});

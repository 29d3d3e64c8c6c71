import { avatarColors, colors, tones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2.2 defines it. */
function getLuminance(color: string): number {
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['page', 'cream', 'deepCream'] as const)('on %s', (background) => {
  test.each(['heading', 'body', 'secondary', 'tertiary', 'brandText', 'brandDark'] as const)(
    '%s text is legible',
    (text) => {
      expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

describe.each(Object.entries(tones))('the %s tone', (_name, tone) => {
  test.each(['foreground', 'text'] as const)('has a legible %s on its background', (text) => {
    expect(getContrast(tone[text], tone.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('is a legible fill under white text', () => {
    expect(getContrast(colors.onBrand, tone.foreground)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(['brand', 'brandDark', 'heading', 'body', 'camera'] as const)('white text is legible on %s', (fill) => {
  expect(getContrast(colors.onBrand, colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(avatarColors)('initials are legible on $background', ({ foreground, background }) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('an unselected rail label is legible', () => {
  expect(getContrast(colors.peach, colors.brandDark)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('a placeholder is legible', () => {
  expect(getContrast(colors.placeholder, colors.page)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('a placeholder is distinguishable from a value', () => {
  expect(getContrast(colors.placeholder, colors.heading)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});

test.each(['inputBorder', 'outlineBorder', 'brand'] as const)('%s is a visible control border', (border) => {
  expect(getContrast(colors[border], colors.page)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});

import { type ColorName, COLORS, TONE_COLORS } from './colors';
import { createPaperTheme } from './library-themes';

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS: ColorName[] = ['text', 'secondary', 'link', 'success', 'warning', 'error'];
const SURFACES: ColorName[] = ['background', 'card', 'inset', 'summary'];
const TEXT_PAIRS: { foreground: ColorName; surface: ColorName }[] = [
  ...TEXT_COLORS.flatMap((foreground) => SURFACES.map((surface) => ({ foreground, surface }))),
  ...Object.values(TONE_COLORS),
  { foreground: 'onPrimary', surface: 'primary' },
  { foreground: 'onPrimary', surface: 'destructive' },
];

describe.each(['light', 'dark'] as const)('the %s colours', (colorScheme) => {
  const colors = COLORS[colorScheme];

  it('give every text pair a contrast of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      (pair) => getContrastRatio(colors[pair.foreground], colors[pair.surface]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  it('give field outlines a contrast of at least 3', () => {
    expect(getContrastRatio(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });

  it("replace every colour of Paper's theme", () => {
    const { elevation, ...roles } = createPaperTheme(colorScheme).colors;
    const paperColors = Object.values({ ...roles, ...elevation });
    expect(paperColors.filter((color) => !Object.values(colors).includes(color))).toEqual(['transparent']);
  });
});

import { darkTheme, lightTheme, tones, type ColorName } from '../tokens';

const WCAG_AA_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...Object.values(tones),
  ...combineColors(
    ['text', 'textSecondary', 'primary', 'success', 'warning', 'danger'],
    ['background', 'card', 'fill'],
  ),
  ...combineColors(['textSecondary'], ['track', 'primaryTint']),
  ...combineColors(['text'], ['thumb']),
  ...combineColors(
    ['onFill'],
    ['primaryFill', 'primaryDark', 'dangerFill', 'toast'],
  ),
  ...combineColors(['toastAction'], ['toast']),
];

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'every text colour of the %s theme meets WCAG AA on its backgrounds',
  (_name, { colors }) => {
    const failingPairs = TEXT_PAIRS.filter(
      ({ foreground, background }) =>
        getContrast(colors[foreground], colors[background]) <
        WCAG_AA_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  },
);

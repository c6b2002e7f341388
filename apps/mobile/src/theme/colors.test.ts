import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { type ColorName, darkColors, lightColors, SIGN_COLORS } from './colors';
import { TONES } from './tones';

/** WCAG level AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;

const TONE_PAIRS = Object.values(TONES);
const TEXT_COLORS: ColorName[] = [
  'text',
  ...TONE_PAIRS.map(tone => tone.foreground),
];
const COLOR_PAIRS = [
  ...TONE_PAIRS,
  ...combineColors(TEXT_COLORS, ['background', 'surface', 'elevated']),
  ...combineColors(
    ['onFill'],
    ['primaryFill', 'successFill', 'dangerFill', 'toast'],
  ),
  ...combineColors(['toastAction'], ['toast']),
  ...combineColors(['mapLabel'], ['mapLand']),
];

extend([a11yPlugin]);

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({ foreground, background })),
  );
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)(
    'gives $foreground enough contrast on $background',
    ({ foreground, background }) => {
      const ratio = colord(colors[foreground]).contrast(colors[background]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

it.each(SIGN_COLORS)('gives initials enough contrast on a %s sign', color => {
  const ratio = colord(lightColors.signGold).contrast(color);

  expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

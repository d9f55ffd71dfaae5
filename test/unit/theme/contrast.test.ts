import { blend, wcagContrast } from 'culori';

import { darkPalette, lightPalette } from '@/core/theme/palettes';

/** WCAG 2 level AA, for text of any size. */
const MIN_CONTRAST = 4.5;

const STATUS_COLORS = ['closesText', 'marginalText', 'failsText'];

/** The text colours that the components draw on each background. */
const TEXT_COLORS_BY_BACKGROUND = {
  page: ['text', 'textSecondary', 'accent', ...STATUS_COLORS],
  card: ['text', 'textSecondary', 'accent', ...STATUS_COLORS],
  panel: ['text', 'textSecondary', 'accent', 'marginalText', 'failsText'],
  field: ['text', 'textSecondary', 'onAccentContainer'],
  control: ['text'],
  selectedSegment: ['text'],
  mapBackground: ['text'],
  inverse: ['onInverse', 'inverseAccent'],
  accent: ['onAccent'],
  accentTint: ['accent', 'textSecondary'],
  accentContainer: ['onAccentContainer'],
  closes: ['onCloses'],
  marginal: ['onMarginal'],
  marginalTint: ['marginalText'],
  fails: ['onFails'],
  failsContainer: ['onFailsContainer'],
  failsTint: ['failsText', 'text', 'textSecondary'],
};

const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(
  ([background, textColors]) => textColors.map((text) => [text, background])
);

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_, palette) => {
  it.each(COLOR_PAIRS)('has legible %s on %s', (text, background) => {
    // A translucent background shows the map through it.
    const surface = blend([palette.mapBackground, palette[background]]);

    expect(wcagContrast(palette[text], surface)).toBeGreaterThanOrEqual(
      MIN_CONTRAST
    );
  });
});

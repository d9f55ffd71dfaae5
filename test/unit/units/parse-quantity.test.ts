import * as fc from 'fast-check';

import { translateMessage } from '@/core/i18n/translate';
import { formatEditable, formatTrimmed } from '@/core/units/format-number';
import { setNumberFormat } from '@/core/units/number-format';
import { parseQuantity } from '@/core/units/parse-quantity';
import { UNITS } from '@/core/units/unit-tables';

import { createLocaleFormat, LOCALES } from './locale-formats';

const SEED = { seed: 450 };

/** Parses `text` with the base unit of `quantity` as the default. */
function parse(text, quantity = 'frequency') {
  const units = Object.values(UNITS[quantity]);
  return parseQuantity(text, units[0], units);
}

beforeEach(() => setNumberFormat(createLocaleFormat('en-US')));

describe('numbers', () => {
  it.each([
    ['surrounding spaces', ' 450 ', 450],
    ['a space between thousands', '5 800', 5800],
    ['an apostrophe between thousands', '5’800.5', 5800.5],
    ['Indian grouping', '1,00,000', 100_000],
    ['a decimal comma', '146,52', 146.52],
    ['a decimal comma after a zero', '0,025', 0.025],
    ['a Unicode minus', '−110', -110],
    ['an en dash and a space', '– 110', -110],
    ['a plus sign', '+3', 3],
    ['no integer part', '.5', 0.5],
    ['a trailing point', '5.', 5],
    ['grouping commas and a point', '1,500.25', 1500.25],
    ['grouping points and a comma', '1.500,25', 1500.25],
    ['full-width digits', '４５０．５', 450.5],
    ['an invisible direction mark', '\u200E−95', -95],
  ])('accepts %s without a notice', (_, text, baseValue) => {
    expect(parse(text).value).toMatchObject({ baseValue, notice: null });
  });

  it.each([
    '',
    '-',
    'abc',
    '5 6',
    "5'6",
    '5 ft 6',
    '1.5 000',
    '1.2.3',
    '1,2,3',
    '--5',
    '1e5',
    '0x10',
    'Infinity',
    '5-10',
    '9'.repeat(400),
  ])('rejects "%s"', (text) => {
    expect(parse(text, 'length').error.key).toBe('numberMalformed');
  });

  it('gives a finite number or an error for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(..."0159.,'-−+ eW") });
    fc.assert(
      fc.property(text, (typed) => {
        const result = parse(typed, 'power');
        return result.isErr() || Number.isFinite(result.value.baseValue);
      }),
      { ...SEED, numRuns: 1000 }
    );
  });
});

describe('a separator before three digits', () => {
  it.each([
    ['en-US', '27,185', '27185', '27.185'],
    ['en-US', '2,500', '2500', '2.5'],
    ['de-DE', '433.920', '433920', '433,92'],
    ['fr-FR', '433.920', '433,92', '433920'],
    ['de-CH', '27,185', '27.185', '27185'],
  ])('in %s, %s states both readings', (locale, text, value, alternative) => {
    setNumberFormat(createLocaleFormat(locale));
    expect(translateMessage(parse(text).value.notice)).toBe(
      `Read as ${value}\u00A0MHz. If you mean ${alternative}, type it that way.`
    );
  });

  it.each([
    ['en-US', '27.185'],
    ['de-DE', '27,185'],
  ])('in %s, %s is a plain decimal', (locale, text) => {
    setNumberFormat(createLocaleFormat(locale));
    expect(parse(text).value).toMatchObject({ value: 27.185, notice: null });
  });
});

it.each(LOCALES)('reads back every number shown in %s', (locale) => {
  setNumberFormat(createLocaleFormat(locale));
  fc.assert(
    fc.property(
      fc.integer({ min: -9_999_999, max: 9_999_999 }),
      fc.constantFrom(1, 100, 1000),
      fc.constantFrom(formatTrimmed, formatEditable),
      (integer, divisor, format) => {
        const value = integer / divisor;
        expect(parse(`${format(value, 3)}\u00A0MHz`).value.value).toBe(value);
      }
    ),
    SEED
  );
});

describe('units', () => {
  // Voltages are across 50 Ω, where 1 µV is −106.99 dBm.
  it.each([
    ['0.25 \u00B5V', 'sensitivity', -119.03],
    ['0.25 \u03BCV', 'sensitivity', -119.03],
    ['0.25uV', 'sensitivity', -119.03],
    ['-12 dBuV', 'sensitivity', -118.99],
    ['-12 dBµV', 'sensitivity', -118.99],
    ['5.8 GHz', 'frequency', 5800],
    ['27185 khz', 'frequency', 27.185],
    ['146.52 MHZ', 'frequency', 146.52],
    ['100 mW', 'power', 20],
    ['100 mw', 'power', 20],
    ['10 Watts', 'power', 40],
    ['1 kW', 'power', 60],
    ['10 dBW', 'power', 40],
    ['6 dBd', 'gain', 8.15],
    ['30’', 'length', 9.144],
    ['30 ft.', 'length', 9.144],
    ['30 M', 'length', 30],
  ])('converts %s', (text, quantity, expected) => {
    expect(parse(text, quantity).value.baseValue).toBeCloseTo(expected, 2);
  });

  it('does not take megawatts for milliwatts', () => {
    expect(translateMessage(parse('5 MW', 'power').error)).toBe(
      '“MW” is not a unit of this value. Use dBm, dBW, mW, W, kW.'
    );
  });

  it.each(['0 W', '-5 mW'])('rejects %s, which has no level', (text) => {
    expect(parse(text, 'power').error.key).toBe('numberNotPositive');
  });

  it('returns a typed value after a round trip through the base unit', () => {
    const units = Object.values(UNITS).flatMap(Object.values);
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 100_000 }),
        fc.constantFrom(...units),
        (hundredths, { convertToBase, convertFromBase }) => {
          const value = hundredths / 100;
          expect(convertFromBase(convertToBase(value))).toBeCloseTo(value, 8);
        }
      ),
      SEED
    );
  });
});

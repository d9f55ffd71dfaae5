import * as fc from 'fast-check';

import { parseNumber } from '@/core/units/parse-number';

const SEED = { seed: 450 };

function readNumber(text, separator = '.') {
  return parseNumber(text, separator).match(
    ({ value }) => value,
    (error) => error
  );
}

describe('parseNumber', () => {
  it.each([
    ['surrounding spaces', ' 450 ', 450],
    ['a space between thousands', '5 800', 5800],
    ['a decimal comma', '146,52', 146.52],
    ['a decimal comma after a zero', '0,025', 0.025],
    ['a Unicode minus', '−110', -110],
    ['an en dash', '–110', -110],
    ['a plus sign', '+3', 3],
    ['no integer part', '.5', 0.5],
    ['a trailing point', '5.', 5],
    ['grouping commas', '1,500', 1500],
    ['grouping commas and a point', '1,500.25', 1500.25],
    ['an invisible direction mark', '\u200E−95', -95],
  ])('accepts %s', (_, text, expected) => {
    expect(readNumber(text)).toBe(expected);
  });

  it.each([
    ['1,500', 1.5],
    ['1.500,25', 1500.25],
    ['146.52', 146.52],
    ['433.920', 'ambiguous'],
  ])(
    'reads %s as %s where the locale has a decimal comma',
    (text, expected) => {
      expect(readNumber(text, ',')).toBe(expected);
    }
  );

  it('returns a pasted unit in lower case', () => {
    expect(parseNumber('5.8 GHz', '.').value).toEqual({
      value: 5.8,
      unit: 'ghz',
    });
  });

  it.each([
    '',
    '-',
    'abc',
    '1.2.3',
    '1,2,3',
    '--5',
    '1e5',
    '0x10',
    'Infinity',
    '5-10',
  ])('rejects "%s"', (text) => expect(readNumber(text)).toBe('malformed'));

  it('rejects text too long to be a finite number', () => {
    expect(readNumber('9'.repeat(400))).toBe('malformed');
  });

  it.each([
    ['en-US', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
    ['sv-SE', ','],
  ])('reads any number that Intl formats for %s', (locale, separator) => {
    const { format } = new Intl.NumberFormat(locale, {
      minimumFractionDigits: 2,
    });
    fc.assert(
      fc.property(fc.integer(), (hundredths) => {
        const value = hundredths / 100;
        expect(readNumber(format(value), separator)).toBe(value);
      }),
      SEED
    );
  });

  it('gives a finite number or an error for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0159.,-−+ eW') });
    fc.assert(
      fc.property(text, fc.constantFrom('.', ','), (typed, separator) => {
        const result = parseNumber(typed, separator);
        return result.isErr() || Number.isFinite(result.value.value);
      }),
      { ...SEED, numRuns: 1000 }
    );
  });
});

import { t } from '@/core/i18n/translate';
import {
  formatEditable,
  formatInvariant,
  formatNumber,
  formatPosition,
  formatTrimmed,
} from '@/core/units/format-number';
import {
  createNumberFormat,
  setNumberFormat,
} from '@/core/units/number-format';

import { createLocaleFormat } from './locale-formats';

it.each([
  ['en-US', '−12,345.60'],
  ['de-DE', '−12.345,60'],
  ['fr-FR', '−12\u00A0345,60'],
])('formats a number for %s', (locale, expected) => {
  setNumberFormat(createLocaleFormat(locale));
  expect(formatNumber(-12_345.6, 2)).toBe(expected);
});

it('groups with an apostrophe for de-CH', () => {
  setNumberFormat(createNumberFormat('.', '’'));
  expect(formatNumber(12_345.6, 1)).toBe('12’345.6');
});

describe('with a decimal comma', () => {
  beforeEach(() => setNumberFormat(createLocaleFormat('de-DE')));

  it('keeps the zeros of a grouped integer', () => {
    expect(formatTrimmed(1000, 2)).toBe('1.000');
  });

  it('leaves editable text ungrouped', () => {
    expect(formatEditable(1500.25, 6)).toBe('1500,25');
  });

  it('separates the coordinates of a position by a semicolon', () => {
    expect(formatPosition({ lat: 37.5842, lon: -105.2217 })).toBe(
      '37,5842; −105,2217'
    );
  });

  it('formats the numbers in a dictionary text', () => {
    expect(t('modelHelp.cost231')).toContain('1.500');
  });

  it('leaves machine formats unchanged', () => {
    expect(formatInvariant(-1500.25, 6)).toBe('-1500.25');
  });
});

it('writes no negative zero into a file', () => {
  expect(formatInvariant(-0.001, 2)).toBe('0');
});

it.each([
  ['Arabic separators', '٫', '٬'],
  ['no separators', null, null],
  ['the same separator twice', '.', '.'],
])('falls back to a point and a space for %s', (_, decimal, group) => {
  expect(createNumberFormat(decimal, group)).toEqual({
    decimalSeparator: '.',
    groupSeparator: '\u00A0',
  });
});

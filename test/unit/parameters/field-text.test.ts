import * as fc from 'fast-check';

import { translateMessage } from '@/core/i18n/translate';
import {
  createNumberFormat,
  setNumberFormat,
} from '@/core/units/number-format';
import {
  formatFieldText,
  readFieldText,
} from '@/features/parameters/domain/field-text';
import { QUANTITY_FORMATS } from '@/features/parameters/domain/quantity-formats';
import {
  POSITION_PARAMETERS,
  PROPAGATION_PARAMETERS,
  STATION_PARAMETERS,
  SWEEP_PARAMETERS,
} from '@/features/project/domain/parameters';

const PARAMETERS = {
  ...POSITION_PARAMETERS,
  ...PROPAGATION_PARAMETERS,
  ...STATION_PARAMETERS,
  ...SWEEP_PARAMETERS,
};

const NUMBER_FIELDS = Object.entries(PARAMETERS)
  .filter(([, { type }]) => type === 'number')
  .flatMap(([name, { quantity }]) =>
    QUANTITY_FORMATS[quantity].units.map(({ symbol }) => [name, symbol])
  );

function findUnit(name, symbol) {
  const { units } = QUANTITY_FORMATS[PARAMETERS[name].quantity];
  return units.find((unit) => unit.symbol === symbol) ?? units[0];
}

/** The value in base units, or the text of the error. */
function readText(name, text, symbol) {
  return readFieldText(
    PARAMETERS[name],
    text,
    findUnit(name, symbol)
  ).value.match((value) => value, translateMessage);
}

afterEach(() => setNumberFormat(createNumberFormat('.', ',')));

describe.each([
  ['lat', -90, 90],
  ['lon', -180, 180],
  ['heightM', 0, 100_000],
  ['freqMHz', 1, 100_000],
  ['rangeM', 0.1, 200],
  ['gainDbi', -20, 60],
  ['cableLossDb', 0, 60],
  ['sensitivityDbm', -160, 0],
  ['rainRateMmH', 0, 250],
])('%s', (name, min, max) => {
  it.each([min, max])('accepts %d', (value) => {
    expect(readText(name, String(value))).toEqual(expect.any(Number));
  });

  it.each([min - 0.01, max + 0.01])('rejects %d', (value) => {
    expect(readText(name, value.toFixed(2))).toMatch(
      /^Enter an? .+ from .+ to /
    );
  });
});

it.each([
  ['freqMHz', '5.8 GHz', 5800],
  ['heightM', '100', 30.48],
  ['heightM', '30.48 metres', 30.48],
  ['rangeM', '16 km', 16_000],
  ['powerDbm', '10 W', 40],
  ['powerDbm', '250 mW', 23.98],
  ['gainDbi', '3 dBd', 5.15],
  ['sensitivityDbm', '0.25 µV', -119.03],
  ['sensitivityDbm', '0.25uV', -119.03],
  ['sensitivityDbm', '-12 dBuV', -118.99],
  ['lon', '105.2° W', -105.2],
])('converts %s from %s', (name, text, expected) => {
  expect(readText(name, text)).toBeCloseTo(expected, 2);
});

it.each([
  ['powerDbm', '0 W', /more than 0/],
  ['powerDbm', '-5 W', /more than 0/],
  ['powerDbm', '5 MW', /“MW” is not a unit/],
  ['heightM', '5 6', /one number/],
  ['freqMHz', '5 ft', /“ft” is not a unit.*MHz/],
  ['freqMHz', '2m', /“m” is not a unit.*MHz/],
  ['lon', '-105 W', /decimal degrees/],
  ['lat', `37°35'03"N`, /Search/],
])('rejects %s %s with its cause', (name, text, expected) => {
  expect(readText(name, text)).toMatch(expected);
});

it('states the limits in the shown unit', () => {
  expect(readText('rangeM', '400', 'km')).toBe(
    'Enter a range from 0.2 to 321.8 km.'
  );
});

it('says how a comma was read, also beside a range error', () => {
  const { notice } = readFieldText(
    PARAMETERS.freqMHz,
    '433,920',
    findUnit('freqMHz')
  );

  expect(translateMessage(notice)).toMatch(/If you mean 433\.92,/);
});

it('shows the decimal separator of the locale', () => {
  setNumberFormat(createNumberFormat(',', '.'));

  expect(formatFieldText(PARAMETERS.freqMHz, 1296.1, findUnit('freqMHz'))).toBe(
    '1296,1'
  );
});

it.each(NUMBER_FIELDS)(
  'reads its own text for %s in "%s" back within 0.5 %% of the range',
  (name, symbol) => {
    const { min, max } = PARAMETERS[name].range;
    const unit = findUnit(name, symbol);
    fc.assert(
      fc.property(
        fc.constantFrom(['.', ','], [',', '.']),
        fc.integer({ min: 400, max: 990 }),
        (separators, permille) => {
          setNumberFormat(createNumberFormat(...separators));
          const value = min + ((max - min) * permille) / 1000;
          const text = formatFieldText(PARAMETERS[name], value, unit);
          expect(Math.abs(readText(name, text, symbol) - value)).toBeLessThan(
            (max - min) / 200
          );
        }
      ),
      { seed: 450, numRuns: 30 }
    );
  }
);

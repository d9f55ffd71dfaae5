import * as fc from 'fast-check';

import { translateMessage } from '@/core/i18n/translate';
import {
  buildParameterValues,
  commitFieldText,
  computeEirpDbm,
  evaluateDraft,
  getFieldText,
  hasChanges,
  isFrequencyOutsideBand,
  setFieldText,
  setPowerUnit,
} from '@/features/parameters/domain/draft';

import { FOOT_M, MILE_M } from '../../support/project-fixtures';
import { openDraft } from './open-draft';

const SEED = { seed: 450 };

function evaluateText(name, text, options) {
  const { numbers, errors } = evaluateDraft(
    setFieldText(openDraft(options), name, text)
  );
  return {
    value: numbers[name],
    error: errors[name] && translateMessage(errors[name]),
  };
}

describe.each([
  ['lat', -90, 90],
  ['lon', -180, 180],
  ['heightM', 0, 100_000, FOOT_M],
  ['altitudeM', 0, 100_000, FOOT_M],
  ['freqMHz', 1, 100_000],
  ['rangeM', 0.1, 200, MILE_M],
  ['txGainDbi', -20, 60],
  ['rxGainDbi', -20, 60],
  ['txCableLossDb', 0, 60],
  ['rxCableLossDb', 0, 60],
  ['sensitivityDbm', -160, 0],
  ['rainRateMmH', 0, 250],
])('%s', (name, min, max, ...[storedPerShown = 1]) => {
  const options = { propagation: { model: 'p530' } };

  it.each([min, max])('accepts %d', (value) => {
    expect(evaluateText(name, String(value), options)).toEqual({
      value: value * storedPerShown,
    });
  });

  it.each([min - 0.01, max + 0.01])('rejects %d', (value) => {
    expect(evaluateText(name, value.toFixed(2), options).error).toMatch(
      /^Enter an? .+ from .+ to /
    );
  });
});

describe('validation', () => {
  it.each(['0', '-5'])('rejects %s W', (text) => {
    expect(evaluateText('power', text).error).toMatch(/above 0/);
  });

  it('accepts a negative power in dBm', () => {
    expect(
      evaluateText('power', '-5', { transmitter: { powerUnit: 'dBm' } })
    ).toEqual({ value: -5 });
  });

  it('rejects an empty field', () => {
    expect(evaluateText('freqMHz', '').error).toBe('Enter a number.');
  });

  it('gives no values while a field is invalid', () => {
    expect(
      buildParameterValues(setFieldText(openDraft(), 'rangeM', '500'))
    ).toBeNull();
  });

  it('ignores an invalid rain rate that the model hides', () => {
    expect(evaluateText('rainRateMmH', 'heavy').error).toBeUndefined();
  });

  it('says that a number is ambiguous', () => {
    expect(
      evaluateText('freqMHz', '433.920', { separator: ',' }).error
    ).toMatch(/decimals or thousands/);
  });

  it.each([
    ['heightM', '30480'],
    ['rangeM', '0.2'],
    ['rangeM', '321.8'],
  ])('accepts the metric limit of %s, %s', (name, text) => {
    expect(
      evaluateText(name, text, { system: 'metric' }).error
    ).toBeUndefined();
  });

  it('states the limits in the shown unit', () => {
    expect(evaluateText('rangeM', '400', { system: 'metric' }).error).toBe(
      'Enter a range from 0.2 to 321.8 km.'
    );
  });
});

describe('without a transmitter', () => {
  const options = { transmitterPosition: null };

  it('applies with blank coordinates', () => {
    expect(
      buildParameterValues(openDraft(options)).transmitterPosition
    ).toBeNull();
  });

  it('asks for the longitude once there is a latitude', () => {
    const draft = setFieldText(openDraft(options), 'lat', '37');

    expect(Object.keys(evaluateDraft(draft).errors)).toEqual(['lon']);
  });

  it('applies after a latitude was entered and erased again', () => {
    const entered = commitFieldText(
      setFieldText(openDraft(options), 'lat', '37'),
      'lat'
    );

    const erased = setFieldText(entered, 'lat', '');

    expect(buildParameterValues(erased)?.transmitterPosition).toBeNull();
  });
});

describe('with a transmitter', () => {
  it('rejects blank coordinates', () => {
    const draft = setFieldText(setFieldText(openDraft(), 'lat', ''), 'lon', '');

    expect(Object.keys(evaluateDraft(draft).errors)).toEqual(['lat', 'lon']);
  });
});

describe('pasted units', () => {
  it.each([
    ['freqMHz', '5.8 GHz', 5800],
    ['heightM', '30.48 m', 30.48],
    ['rangeM', '16.09344 km', 16_093.44],
    ['power', '40 dBm', 10],
    ['power', '250 mW', 0.25],
    ['txGainDbi', '3 dBd', 5.15],
    ['lon', '105.2° W', -105.2],
  ])('converts %s from %s', (name, text, expected) => {
    expect(evaluateText(name, text).value).toBeCloseTo(expected, 9);
  });

  it('names a unit that does not fit the field', () => {
    expect(evaluateText('freqMHz', '5 ft').error).toMatch(
      /“ft” is not a unit.*MHz/
    );
  });

  it('rejects a hemisphere beside a minus sign', () => {
    expect(evaluateText('lon', '-105 W').error).toMatch(/longitude/);
  });
});

describe('units', () => {
  it('stores typed feet as metres', () => {
    expect(evaluateText('heightM', '100').value).toBeCloseTo(30.48, 9);
  });

  it('shows the decimal separator of the locale', () => {
    const draft = openDraft({
      separator: ',',
      propagation: { freqMHz: 1296.1 },
    });

    expect(getFieldText(draft, 'freqMHz')).toBe('1296,1');
  });

  it('keeps an untouched height exact', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 0, max: 30_480, noNaN: true }),
        (heightM) => {
          const draft = openDraft({
            transmitter: { heightM },
          });
          expect(buildParameterValues(draft).parameters.station.heightM).toBe(
            heightM
          );
        }
      ),
      SEED
    );
  });

  it('has no change after any series of power units that ends at the first', () => {
    const units = fc.array(fc.constantFrom('W', 'dBm', 'dBW'));
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 100_000 }),
        units,
        (hundredths, powerUnits) => {
          const initialDraft = openDraft({
            transmitter: { powerDbm: 10 * Math.log10(hundredths * 10) },
          });
          const draft = [...powerUnits, 'W'].reduce(
            (current, unit) => setPowerUnit(current, unit),
            initialDraft
          );
          expect(hasChanges(draft, initialDraft)).toBe(false);
        }
      ),
      SEED
    );
  });
});

describe('model bands', () => {
  it.each([
    ['hata', 149, true],
    ['hata', 150, false],
    ['hata', 1500, false],
    ['hata', 1501, true],
    ['cost231', 1499, true],
    ['cost231', 1500, false],
    ['cost231', 2000, false],
    ['cost231', 2001, true],
  ])('for %s at %d MHz, the warning is %s', (model, freqMHz, expected) => {
    const draft = openDraft({ propagation: { model, freqMHz } });

    expect(isFrequencyOutsideBand(draft)).toBe(expected);
  });
});

describe('EIRP', () => {
  it('is the power less the transmitter’s cable loss plus its gain', () => {
    const draft = openDraft({
      transmitter: { powerDbm: 40, cableLossDb: 2, gainDbi: 6 },
      receiver: { cableLossDb: 5, gainDbi: 9 },
    });

    expect(computeEirpDbm(draft)).toBe(44);
  });

  it('is unknown while the power is invalid', () => {
    expect(computeEirpDbm(setFieldText(openDraft(), 'power', '0'))).toBeNull();
  });
});

describe('text that is nearly valid', () => {
  it('names the comma when only its decimal reading is in range', () => {
    expect(evaluateText('freqMHz', '433,920').error).toMatch(/comma/);
  });

  it('points to search for a latitude in minutes and seconds', () => {
    expect(evaluateText('lat', `37°35'03"N`).error).toMatch(/Search/);
  });

  it('converts a height in spelled-out metres', () => {
    expect(evaluateText('heightM', '30.48 metres').value).toBeCloseTo(30.48);
  });
});

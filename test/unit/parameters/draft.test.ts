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
  ['heightFt', 0, 100_000],
  ['altitudeFt', 0, 100_000],
  ['freqMHz', 1, 100_000],
  ['rangeMi', 0.1, 200],
  ['txGainDbi', -20, 60],
  ['rxGainDbi', -20, 60],
  ['txCableLossDb', 0, 60],
  ['rxCableLossDb', 0, 60],
  ['sensitivityDbm', -160, 0],
  ['rainRateMmH', 0, 250],
])('%s', (name, min, max) => {
  const options = { model: { model: 'p530' } };

  it.each([min, max])('accepts %d', (value) => {
    expect(evaluateText(name, String(value), options)).toEqual({ value });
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
      buildParameterValues(setFieldText(openDraft(), 'rangeMi', '500'))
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
    ['heightFt', '30480'],
    ['rangeMi', '0.2'],
    ['rangeMi', '321.8'],
  ])('accepts the metric limit of %s, %s', (name, text) => {
    expect(
      evaluateText(name, text, { system: 'metric' }).error
    ).toBeUndefined();
  });

  it('states the limits in the shown unit', () => {
    expect(evaluateText('rangeMi', '400', { system: 'metric' }).error).toBe(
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
    ['heightFt', '30.48 m', 100],
    ['rangeMi', '16.09344 km', 10],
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
  it('stores typed metres as feet', () => {
    expect(
      evaluateText('heightFt', '30.48', { system: 'metric' }).value
    ).toBeCloseTo(100, 9);
  });

  it('shows the decimal separator of the locale', () => {
    const draft = openDraft({
      separator: ',',
      transmitter: { freqMHz: 1296.1 },
    });

    expect(getFieldText(draft, 'freqMHz')).toBe('1296,1');
  });

  it('keeps untouched feet exact in a metric form', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 0, max: 100_000, noNaN: true }),
        (heightFt) => {
          const draft = openDraft({
            system: 'metric',
            transmitter: { heightFt },
          });
          expect(buildParameterValues(draft).radio.transmitter.heightFt).toBe(
            heightFt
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
            transmitter: { power: hundredths / 100 },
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
    const draft = openDraft({ model: { model }, transmitter: { freqMHz } });

    expect(isFrequencyOutsideBand(draft)).toBe(expected);
  });
});

describe('EIRP', () => {
  it('is the power less the transmitter’s cable loss plus its gain', () => {
    const draft = openDraft({
      transmitter: { power: 10, txCableLossDb: 2, txGainDbi: 6 },
      receiver: { rxCableLossDb: 5, rxGainDbi: 9 },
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
    expect(evaluateText('heightFt', '30.48 metres').value).toBeCloseTo(100);
  });
});

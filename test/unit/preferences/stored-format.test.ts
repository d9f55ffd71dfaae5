import {
  AREA_TYPES,
  CLUTTER_TYPES,
  GROUND_TYPES,
  MODEL_IDS,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';

import {
  decodePreferences,
  encodePreferences,
} from '@/features/preferences/data/stored-format';
import { DEFAULT_PREFERENCES } from '@/features/preferences/domain/preferences';

import VERSION_1 from '../../fixtures/preferences-v1.json';
import { createRadio, SUMMIT } from '../../support/preferences-fixtures';

const SEED = { seed: 450 };
const { version: _version, ...VERSION_1_VALUES } = VERSION_1;

const decodeValue = (value) => decodePreferences(JSON.stringify(value));

/** JSON has no negative zero, which adding 0 removes. */
const generateNumber = (min, max) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const generateRecord = (fields) => fc.record(fields, { noNullPrototype: true });

const reference = fc.constantFrom('AGL', 'AMSL');
const color = fc.stringMatching(/^#[0-9A-F]{6}$/);
const position = generateRecord({
  lat: generateNumber(-90, 90),
  lon: generateNumber(-180, 180),
});
const radio = generateRecord({
  transmitter: generateRecord({
    heightFt: generateNumber(0, 100_000),
    heightRef: reference,
    freqMHz: generateNumber(1, 100_000),
    power: generateNumber(0.001, 70),
    powerUnit: fc.constantFrom('W', 'dBm', 'dBW'),
    txGainDbi: generateNumber(-20, 60),
    txCableLossDb: generateNumber(0, 60),
    rangeMi: generateNumber(0.1, 200),
  }),
  receiver: generateRecord({
    altitudeFt: generateNumber(0, 100_000),
    altitudeRef: reference,
    rxGainDbi: generateNumber(-20, 60),
    rxCableLossDb: generateNumber(0, 60),
    sensitivityDbm: generateNumber(-160, 0),
  }),
  model: generateRecord({
    model: fc.constantFrom(...MODEL_IDS),
    polarization: fc.constantFrom('H', 'V'),
    groundType: fc.constantFrom(...GROUND_TYPES),
    clutter: fc.constantFrom(...CLUTTER_TYPES),
    areaType: fc.constantFrom(...AREA_TYPES),
    rainRateMmH: generateNumber(0, 250),
  }),
});
const preferences = generateRecord({
  transmitterPosition: fc.option(position),
  radio,
  settings: generateRecord({
    serverUrl: fc.constantFrom(null, 'https://radio.example.org/api'),
    outlineColor: color,
    heatLowColor: color,
    heatHighColor: color,
    heatMode: fc.constantFrom('margin', 'absolute'),
    mapMode: fc.constantFrom('flat', 'globe'),
    lengthSystem: fc.constantFrom('imperial', 'metric'),
    powerUnit: fc.constantFrom('W', 'dBm', 'dBW'),
  }),
  sites: fc.uniqueArray(
    generateRecord({
      name: fc.string({ unit: 'grapheme', minLength: 1 }),
      position,
      radio,
    }),
    { maxLength: 3, selector: (site) => site.name }
  ),
});

describe('valid data', () => {
  it('survives a round trip', () => {
    fc.assert(
      fc.property(preferences, (values) => {
        expect(decodePreferences(encodePreferences(values))).toEqual(values);
      }),
      SEED
    );
  });

  it('is written with its format version', () => {
    expect(JSON.parse(encodePreferences(DEFAULT_PREFERENCES)).version).toBe(2);
  });

  it('opens from version 1 with every value intact', () => {
    expect(decodeValue(VERSION_1)).toMatchObject(VERSION_1_VALUES);
  });

  it('opens from version 1 with no cable loss and no sites', () => {
    expect(decodeValue(VERSION_1)).toMatchObject({
      radio: {
        transmitter: { txCableLossDb: 0 },
        receiver: { rxCableLossDb: 0 },
      },
      sites: [],
    });
  });
});

describe('damaged data', () => {
  function replaceAtPath(object, [key, ...otherKeys], value) {
    return {
      ...object,
      [key]:
        otherKeys.length > 0
          ? replaceAtPath(object[key], otherKeys, value)
          : value,
    };
  }

  it.each([
    ['transmitterPosition', { lat: 91, lon: 0 }],
    ['radio.transmitter.heightFt', -1],
    ['radio.transmitter.heightRef', 'HAAT'],
    ['radio.transmitter.freqMHz', '146.52'],
    ['radio.transmitter.txGainDbi', null],
    ['radio.transmitter.rangeMi', 201],
    ['radio.receiver.sensitivityDbm', undefined],
    ['radio.receiver', 'damaged'],
    ['radio.model.model', 'okumura'],
    ['radio.model.rainRateMmH', {}],
    ['radio', []],
    ['settings.serverUrl', 'ftp://radio.example.org'],
    ['settings.outlineColor', 'blue'],
    ['settings.mapMode', 3],
    ['settings', null],
    ['sites', 'damaged'],
  ])('resets only %s', (path, damagedValue) => {
    const keys = path.split('.');
    const intact = decodeValue(VERSION_1);
    const defaultValue = keys.reduce(
      (object, key) => object[key],
      DEFAULT_PREFERENCES
    );

    expect(decodeValue(replaceAtPath(intact, keys, damagedValue))).toEqual(
      replaceAtPath(intact, keys, defaultValue)
    );
  });

  it('resets the power together with its damaged unit', () => {
    const stored = replaceAtPath(
      VERSION_1,
      ['radio', 'transmitter', 'powerUnit'],
      'hp'
    );

    expect(decodeValue(stored).radio.transmitter).toMatchObject({
      power: 5,
      powerUnit: 'W',
      freqMHz: 146.52,
    });
  });

  it('drops only the site that has no position', () => {
    const site = { name: 'Summit', position: SUMMIT, radio: createRadio() };

    expect(decodeValue({ sites: [{ name: 'Lost' }, site] }).sites).toEqual([
      site,
    ]);
  });

  it('names a site without a name after its position', () => {
    expect(decodeValue({ sites: [{ position: SUMMIT }] }).sites[0].name).toBe(
      '37.5, −105.2'
    );
  });

  it.each(['', '{"radio":{"transm', 'null', '[]'])(
    'opens "%s" with the defaults',
    (text) => {
      expect(decodePreferences(text)).toEqual(DEFAULT_PREFERENCES);
    }
  );

  it('decodes any JSON to values that survive a round trip', () => {
    const json = fc.jsonValue({ maxDepth: 2 });
    const stored = fc.record({
      transmitterPosition: json,
      radio: fc.record({ transmitter: json, receiver: json, model: json }),
      settings: json,
      sites: json,
    });
    fc.assert(
      fc.property(stored, (value) => {
        const decoded = decodeValue(value);
        expect(decodePreferences(encodePreferences(decoded))).toEqual(decoded);
      }),
      SEED
    );
  });
});

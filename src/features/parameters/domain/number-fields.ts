import {
  LIMITS,
  METRES_PER_FOOT,
  METRES_PER_KILOMETRE,
  METRES_PER_MILE,
  type NumberRange,
} from '@ridgelink/protocol';

import type { TextKey } from '@/core/i18n/translate';
import { MHZ_PER_GHZ } from '@/core/units/frequency';
import {
  LENGTH_UNITS,
  type LengthSystem,
  type LengthUnit,
} from '@/core/units/length';
import {
  convertPower,
  countPowerDecimals,
  type PowerUnit,
} from '@/core/units/power';
import { STATION_PARAMETERS } from '@/features/project/domain/parameters';

export const NUMBER_FIELD_NAMES = [
  'lat',
  'lon',
  'heightM',
  'freqMHz',
  'power',
  'txGainDbi',
  'txCableLossDb',
  'rangeM',
  'altitudeM',
  'rxGainDbi',
  'rxCableLossDb',
  'sensitivityDbm',
  'rainRateMmH',
] as const;

export type NumberFieldName = (typeof NUMBER_FIELD_NAMES)[number];

type Conversion = (value: number) => number;

export interface NumberField {
  /** The symbol of the unit that the field shows. */
  readonly unit: string;
  /** The size of the shown unit in stored units. */
  readonly storedPerShown: number;
  /** In stored units. */
  readonly range: NumberRange;
  readonly rangeErrorKey: TextKey;
  readonly syntaxErrorKey: TextKey;
  readonly countDecimals: (value: number) => number;
  /** Converts to stored units from each lower-case unit that may be typed after the number. */
  readonly typedUnits: ReadonlyMap<string, Conversion>;
}

const DIPOLE_GAIN_DBI = 2.15;

const returnUnchanged: Conversion = (value) => value;

const METRES_PER_TYPED_UNIT = {
  ft: METRES_PER_FOOT,
  feet: METRES_PER_FOOT,
  "'": METRES_PER_FOOT,
  '’': METRES_PER_FOOT,
  '′': METRES_PER_FOOT,
  m: 1,
  meters: 1,
  metres: 1,
  km: METRES_PER_KILOMETRE,
  mi: METRES_PER_MILE,
  mile: METRES_PER_MILE,
  miles: METRES_PER_MILE,
};

function createField(
  unit: string,
  range: NumberRange,
  rangeErrorKey: TextKey,
  decimalCount: number,
  otherUnits: Record<string, Conversion> = {}
): NumberField {
  return {
    unit,
    storedPerShown: 1,
    range,
    rangeErrorKey,
    syntaxErrorKey: 'errorNotANumber',
    countDecimals: () => decimalCount,
    typedUnits: new Map(
      Object.entries({ ...otherUnits, [unit.toLowerCase()]: returnUnchanged })
    ),
  };
}

function createCoordinateField(
  range: NumberRange,
  rangeErrorKey: TextKey,
  positiveLetter: string,
  negativeLetter: string
): NumberField {
  // A hemisphere letter beside a minus sign is contradictory, so it gives an out-of-range NaN.
  const createHemisphere = (
    letter: string,
    sign: number
  ): Record<string, Conversion> => {
    const applySign: Conversion = (value) => (value < 0 ? NaN : sign * value);
    return { [letter]: applySign, [`°${letter}`]: applySign };
  };
  return {
    ...createField('°', range, rangeErrorKey, 6, {
      ...createHemisphere(positiveLetter, 1),
      ...createHemisphere(negativeLetter, -1),
    }),
    syntaxErrorKey: 'errorNotDecimalDegrees',
  };
}

function createLengthField(
  shownUnit: LengthUnit,
  range: NumberRange,
  rangeErrorKey: TextKey
): NumberField {
  return {
    ...createField(shownUnit.symbol, range, rangeErrorKey, 2),
    storedPerShown: shownUnit.metres,
    typedUnits: new Map(
      Object.entries(METRES_PER_TYPED_UNIT).map(([unit, metres]) => [
        unit,
        (value) => value * metres,
      ])
    ),
  };
}

function createPowerField(unit: PowerUnit): NumberField {
  const { min, max } = STATION_PARAMETERS.powerDbm.range;
  const range = {
    min: convertPower(min, 'dBm', unit),
    max: convertPower(max, 'dBm', unit),
  };
  return {
    ...createField(unit, range, unit === 'W' ? 'errorWatts' : 'errorPower', 0, {
      dbm: (value) => convertPower(value, 'dBm', unit),
      dbw: (value) => convertPower(value, 'dBW', unit),
      mw: (value) => convertPower(value / 1000, 'W', unit),
      w: (value) => convertPower(value, 'W', unit),
      watt: (value) => convertPower(value, 'W', unit),
      watts: (value) => convertPower(value, 'W', unit),
      kw: (value) => convertPower(value * 1000, 'W', unit),
    }),
    countDecimals: (value) => countPowerDecimals(value, unit),
  };
}

export function createNumberFields(
  lengthSystem: LengthSystem,
  powerUnit: PowerUnit
): Record<NumberFieldName, NumberField> {
  const { short, long } = LENGTH_UNITS[lengthSystem];
  const height = createLengthField(short, LIMITS.heightM, 'errorHeight');
  const gain = createField('dBi', LIMITS.gainDbi, 'errorGain', 2, {
    db: returnUnchanged,
    dbd: (value) => value + DIPOLE_GAIN_DBI,
  });
  const cableLoss = createField(
    'dB',
    STATION_PARAMETERS.cableLossDb.range,
    'errorCableLoss',
    2
  );
  return {
    lat: createCoordinateField(LIMITS.lat, 'errorLatitude', 'n', 's'),
    lon: createCoordinateField(LIMITS.lon, 'errorLongitude', 'e', 'w'),
    heightM: height,
    freqMHz: createField('MHz', LIMITS.freqMHz, 'errorFrequency', 6, {
      khz: (value) => value / 1000,
      ghz: (value) => value * MHZ_PER_GHZ,
    }),
    power: createPowerField(powerUnit),
    txGainDbi: gain,
    txCableLossDb: cableLoss,
    rangeM: createLengthField(long, LIMITS.rangeM, 'errorRange'),
    altitudeM: height,
    rxGainDbi: gain,
    rxCableLossDb: cableLoss,
    sensitivityDbm: createField(
      'dBm',
      LIMITS.sensitivityDbm,
      'errorSensitivity',
      2
    ),
    rainRateMmH: createField('mm/h', LIMITS.rainRateMmH, 'errorRainRate', 2, {
      'mm/hr': returnUnchanged,
    }),
  };
}

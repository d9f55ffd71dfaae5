import type { TextKey } from '@/core/i18n/translate';
import { createScaledUnit, type Unit } from '@/core/units/unit';
import { UNITS } from '@/core/units/unit-tables';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';
import type { QuantityKind } from '@/features/project/domain/parameter-declaration';

/** How a form shows and reads one kind of number. */
export interface QuantityFormat {
  /** The choices of the unit control. */
  readonly units: readonly [Unit, ...Unit[]];
  /** Further units that are accepted when typed or pasted after the number. */
  readonly typedUnits?: readonly Unit[];
  /** The default is the first of `units`. */
  readonly selectDefaultUnit?: (settings: AppSettings) => Unit;
  readonly minDecimalCount?: number;
  readonly rangeErrorKey: TextKey;
  /** Replaces the reader's message for text that is not a number with a known unit. */
  readonly syntaxErrorKey?: TextKey;
}

const { length, frequency, power, gain, sensitivity } = UNITS;
const DEGREE = createScaledUnit('°', 1, ['deg']);

/** A hemisphere letter beside a minus sign is contradictory, so it has no value. */
function createHemisphereUnit(letter: string, sign: 1 | -1): Unit {
  return {
    symbol: letter,
    aliases: [`°${letter.toLowerCase()}`],
    convertToBase: (value) => (value < 0 ? NaN : sign * value),
    convertFromBase: (baseValue) => sign * baseValue,
  };
}

const COORDINATE_FORMAT = {
  units: [DEGREE],
  minDecimalCount: 6,
  syntaxErrorKey: 'errorNotDecimalDegrees',
} as const;

const SHORT_LENGTH_FORMAT: Omit<QuantityFormat, 'rangeErrorKey'> = {
  units: [length.ft, length.m],
  typedUnits: [length.mi, length.km],
  selectDefaultUnit: ({ lengthSystem }) =>
    lengthSystem === 'metric' ? length.m : length.ft,
};

export const QUANTITY_FORMATS: Record<QuantityKind, QuantityFormat> = {
  latitude: {
    ...COORDINATE_FORMAT,
    typedUnits: [createHemisphereUnit('N', 1), createHemisphereUnit('S', -1)],
    rangeErrorKey: 'errorLatitude',
  },
  longitude: {
    ...COORDINATE_FORMAT,
    typedUnits: [createHemisphereUnit('E', 1), createHemisphereUnit('W', -1)],
    rangeErrorKey: 'errorLongitude',
  },
  height: { ...SHORT_LENGTH_FORMAT, rangeErrorKey: 'errorHeight' },
  width: { ...SHORT_LENGTH_FORMAT, rangeErrorKey: 'errorWidth' },
  angle: { units: [DEGREE], rangeErrorKey: 'errorAngle' },
  distance: {
    units: [length.mi, length.km],
    typedUnits: [length.ft, length.m],
    selectDefaultUnit: ({ lengthSystem }) =>
      lengthSystem === 'metric' ? length.km : length.mi,
    rangeErrorKey: 'errorRange',
  },
  frequency: {
    units: [frequency.MHz, frequency.GHz],
    typedUnits: [frequency.kHz],
    minDecimalCount: 8,
    rangeErrorKey: 'errorFrequency',
  },
  power: {
    units: [power.dBm, power.dBW, power.mW, power.W],
    typedUnits: [power.kW],
    selectDefaultUnit: ({ powerUnit }) => power[powerUnit],
    rangeErrorKey: 'errorPower',
  },
  gain: { units: [gain.dBi, gain.dBd], rangeErrorKey: 'errorGain' },
  loss: { units: [createScaledUnit('dB', 1)], rangeErrorKey: 'errorLoss' },
  sensitivity: {
    units: [sensitivity.dBm, sensitivity.µV, sensitivity.dBµV],
    rangeErrorKey: 'errorSensitivity',
  },
  rainRate: {
    units: [createScaledUnit('mm/h', 1, ['mm/hr'])],
    rangeErrorKey: 'errorRainRate',
  },
  dimensionless: {
    units: [createScaledUnit('', 1)],
    rangeErrorKey: 'errorValue',
  },
};

export function getDefaultUnit(
  kind: QuantityKind,
  settings: AppSettings
): Unit {
  const { selectDefaultUnit, units } = QUANTITY_FORMATS[kind];
  return selectDefaultUnit?.(settings) ?? units[0];
}

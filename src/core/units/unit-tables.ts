import {
  METERS_PER_FOOT,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
} from '@ridgelink/protocol';

import { MHZ_PER_GHZ } from './frequency';
import {
  createDecibelUnit,
  createLinearUnit,
  createScaledUnit,
  type Unit,
} from './unit';

const DIPOLE_GAIN_DBI = 2.15;
const RECEIVER_IMPEDANCE_OHM = 50;
/** P = V² / R for 1 µV, in dBm: about −107. */
const MICROVOLT_DBM = 10 * Math.log10(1e-9 / RECEIVER_IMPEDANCE_OHM);

/** The units of each quantity, by symbol. The first of each is its base unit. */
export const UNITS = {
  length: {
    m: createScaledUnit('m', 1, ['meter', 'meters', 'metre', 'metres']),
    km: createScaledUnit('km', METERS_PER_KILOMETER, [
      'kilometer',
      'kilometers',
      'kilometre',
      'kilometres',
    ]),
    ft: createScaledUnit('ft', METERS_PER_FOOT, ['foot', 'feet', "'"]),
    mi: createScaledUnit('mi', METERS_PER_MILE, ['mile', 'miles']),
  },
  frequency: {
    // No alias "m": "2m" names the band at 144 MHz.
    MHz: createScaledUnit('MHz', 1),
    kHz: createScaledUnit('kHz', 1 / 1000),
    GHz: createScaledUnit('GHz', MHZ_PER_GHZ, ['g']),
  },
  power: {
    dBm: createDecibelUnit('dBm', 0, ['dbmw']),
    dBW: createDecibelUnit('dBW', 30),
    mW: createLinearUnit('mW', 0, 10, ['milliwatt', 'milliwatts']),
    W: createLinearUnit('W', 30, 10, ['watt', 'watts']),
    kW: createLinearUnit('kW', 60, 10),
  },
  gain: {
    dBi: createDecibelUnit('dBi', 0, ['db']),
    dBd: createDecibelUnit('dBd', DIPOLE_GAIN_DBI),
  },
  sensitivity: {
    dBm: createDecibelUnit('dBm', 0),
    µV: createLinearUnit('µV', MICROVOLT_DBM, 20, ['microvolt', 'microvolts']),
    dBµV: createDecibelUnit('dBµV', MICROVOLT_DBM),
  },
} as const satisfies Record<string, Record<string, Unit>>;

import {
  AREA_TYPES,
  CLIMATE_FIGURES,
  CLIMATES,
  CLUTTER_TYPES,
  DEFAULT_MODEL_OPTIONS,
  GROUND_TYPES,
  HEIGHT_REFERENCES,
  LIMITS,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  MODEL_IDS,
  POLARIZATIONS,
  RAIN_RATES_MM_H,
  SURROUNDINGS,
} from '@ridgelink/protocol';

import { convertPower, POWER_UNITS } from '@/core/units/power';

import { ANTENNA_PARAMETERS } from './antenna';
import {
  createDefaultValues,
  declareChoice,
  declareNumber,
  declareOptionalGroup,
  declareOptionalNumber,
  type ValuesOf,
} from './parameter-declaration';

// Every planning parameter is declared here, in metres, MHz and dBm. Its type, default, limits,
// stored schema and form row follow from the declaration.

/** The lower limit keeps every power representable in watts. */
const POWER_RANGE_DBM = { min: -150, max: LIMITS.powerDbm.max };

/** The defaults are the mobile station's. */
export const STATION_PARAMETERS = {
  heightM: declareNumber('height', LIMITS.heightM, 6 * METERS_PER_FOOT),
  heightRef: declareChoice(HEIGHT_REFERENCES, 'AGL'),
  surroundings: declareChoice(SURROUNDINGS, 'mixed'),
  /** Null for a station that only receives. */
  powerDbm: declareOptionalNumber('power', POWER_RANGE_DBM),
  /** The unit in which the power is shown. Null selects the default unit of the settings. */
  powerUnit: declareChoice([null, 'mW', ...POWER_UNITS], null),
  gainDbi: declareNumber('gain', LIMITS.gainDbi, 0),
  /** Null for the same gain in every direction. */
  antenna: declareOptionalGroup(ANTENNA_PARAMETERS),
  cableLossDb: declareNumber('loss', { min: 0, max: 60 }, 0),
  sensitivityDbm: declareNumber('sensitivity', LIMITS.sensitivityDbm, -110),
};

/** Holds every model option, so that a value survives a switch to a model that does not support it. */
export const PROPAGATION_PARAMETERS = {
  freqMHz: declareNumber('frequency', LIMITS.freqMHz, 450),
  model: declareChoice(MODEL_IDS, 'p1812'),
  polarization: declareChoice(
    POLARIZATIONS,
    DEFAULT_MODEL_OPTIONS.polarization
  ),
  groundType: declareChoice(GROUND_TYPES, DEFAULT_MODEL_OPTIONS.groundType),
  clutter: declareChoice(CLUTTER_TYPES, DEFAULT_MODEL_OPTIONS.clutter),
  areaType: declareChoice(AREA_TYPES, DEFAULT_MODEL_OPTIONS.areaType),
  rainRateMmH: declareNumber(
    'rainRate',
    LIMITS.rainRateMmH,
    RAIN_RATES_MM_H.temperate
  ),
  /** For P.530's availability. `figures` selects the next two parameters, and `none` requests no availability. */
  climate: declareChoice([...CLIMATES, 'figures', 'none'], 'temperate'),
  geoclimaticFactor: declareNumber(
    'dimensionless',
    LIMITS.geoclimaticFactor,
    CLIMATE_FIGURES.temperate.geoclimaticFactor
  ),
  refractivityIncreaseN: declareNumber(
    'dimensionless',
    LIMITS.refractivityIncreaseN,
    CLIMATE_FIGURES.temperate.refractivityIncreaseN
  ),
  reliabilityPercent: declareChoice([50, 90, 95, 99] as const, 50),
};

export const POSITION_PARAMETERS = {
  lat: declareOptionalNumber('latitude', LIMITS.lat),
  lon: declareOptionalNumber('longitude', LIMITS.lon),
};

export const SWEEP_PARAMETERS = {
  rangeM: declareNumber('distance', LIMITS.rangeM, 15 * METERS_PER_MILE),
};

/** One end of a link. */
export type Station = ValuesOf<typeof STATION_PARAMETERS>;
export type TransmittingStation = Station & { readonly powerDbm: number };
/** The frequency and the propagation settings. */
export type Propagation = ValuesOf<typeof PROPAGATION_PARAMETERS>;

export const DEFAULT_MOBILE_STATION: Station =
  createDefaultValues(STATION_PARAMETERS);

export const DEFAULT_SITE_STATION: TransmittingStation = {
  ...DEFAULT_MOBILE_STATION,
  heightM: 50 * METERS_PER_FOOT,
  powerDbm: convertPower(5, 'W', 'dBm'),
  gainDbi: 3,
};

export const DEFAULT_PROPAGATION: Propagation = createDefaultValues(
  PROPAGATION_PARAMETERS
);

export function canTransmit(station: Station): station is TransmittingStation {
  return station.powerDbm !== null;
}

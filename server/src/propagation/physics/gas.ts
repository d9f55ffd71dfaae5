// Specific attenuation by atmospheric gases: ITU-R P.676-13, Annex 1, line by line.

import { METERS_PER_KILOMETER } from '@ridgelink/protocol';

import type { PathLossFunction } from '../model';
import { OXYGEN_LINES, WATER_VAPOR_LINES } from './gas-lines';
import { computeSlantRangeM } from './path-geometry';

interface Atmosphere {
  /** Excludes the partial pressure of water vapour. */
  readonly dryAirPressureHPa: number;
  readonly temperatureK: number;
  readonly waterVaporDensityGPerM3: number;
}

/** An atmosphere in the variables of the Recommendation: p, e and θ = 300/T. */
interface GasState {
  readonly dryHPa: number;
  readonly vaporHPa: number;
  readonly theta: number;
}

const STANDARD_SEA_LEVEL_ATMOSPHERE: Atmosphere = {
  dryAirPressureHPa: 1013.25,
  temperatureK: 288.15,
  waterVaporDensityGPerM3: 7.5,
};

/** Sums the spectral lines once, and records the row of a path as its length times that sum. */
export function createGasLoss(freqMHz: number): PathLossFunction {
  const { dryAirDbPerKm, waterVaporDbPerKm } = computeGasAttenuation(
    freqMHz / 1000,
    STANDARD_SEA_LEVEL_ATMOSPHERE
  );
  const dbPerM = (dryAirDbPerKm + waterVaporDbPerKm) / METERS_PER_KILOMETER;
  return (path, recorder) =>
    recorder.addLoss('Gas', dbPerM * computeSlantRangeM(path));
}

/** Equations 1, 2 and 4. */
export function computeGasAttenuation(freqGHz: number, atmosphere: Atmosphere) {
  const { temperatureK } = atmosphere;
  const state = {
    dryHPa: atmosphere.dryAirPressureHPa,
    vaporHPa: (atmosphere.waterVaporDensityGPerM3 * temperatureK) / 216.7,
    theta: 300 / temperatureK,
  };
  const dryRefractivity =
    sumOxygenLines(freqGHz, state) + computeDryContinuum(freqGHz, state);
  return {
    dryAirDbPerKm: 0.182 * freqGHz * dryRefractivity,
    waterVaporDbPerKm: 0.182 * freqGHz * sumWaterVaporLines(freqGHz, state),
  };
}

/** Equations 3, 6 and 7. The width includes Zeeman splitting. */
function sumOxygenLines(
  freqGHz: number,
  { dryHPa, vaporHPa, theta }: GasState
): number {
  let sum = 0;
  for (const [lineGHz, a1, a2, a3, a4, a5, a6] of OXYGEN_LINES) {
    const strength =
      a1 * 1e-7 * dryHPa * theta ** 3 * Math.exp(a2 * (1 - theta));
    const pressureWidthGHz =
      a3 * 1e-4 * (dryHPa * theta ** (0.8 - a4) + 1.1 * vaporHPa * theta);
    const widthGHz = Math.sqrt(pressureWidthGHz ** 2 + 2.25e-6);
    const interference =
      (a5 + a6 * theta) * 1e-4 * (dryHPa + vaporHPa) * theta ** 0.8;
    sum +=
      strength * computeLineShape(freqGHz, lineGHz, widthGHz, interference);
  }
  return sum;
}

/** Equations 3 and 6. The width includes Doppler broadening. */
function sumWaterVaporLines(
  freqGHz: number,
  { dryHPa, vaporHPa, theta }: GasState
): number {
  let sum = 0;
  for (const [lineGHz, b1, b2, b3, b4, b5, b6] of WATER_VAPOR_LINES) {
    const strength =
      b1 * 0.1 * vaporHPa * theta ** 3.5 * Math.exp(b2 * (1 - theta));
    const pressureWidthGHz =
      b3 * 1e-4 * (dryHPa * theta ** b4 + b5 * vaporHPa * theta ** b6);
    const widthGHz =
      0.535 * pressureWidthGHz +
      Math.sqrt(
        0.217 * pressureWidthGHz ** 2 + (2.1316e-12 * lineGHz ** 2) / theta
      );
    sum += strength * computeLineShape(freqGHz, lineGHz, widthGHz, 0);
  }
  return sum;
}

/** Equation 5. */
function computeLineShape(
  freqGHz: number,
  lineGHz: number,
  widthGHz: number,
  interference: number
): number {
  const computeTerm = (offsetGHz: number) =>
    (widthGHz - interference * offsetGHz) / (offsetGHz ** 2 + widthGHz ** 2);
  return (
    (freqGHz / lineGHz) *
    (computeTerm(lineGHz - freqGHz) + computeTerm(lineGHz + freqGHz))
  );
}

/** The Debye spectrum of oxygen and pressure-induced nitrogen absorption (equations 8 and 9). */
function computeDryContinuum(
  freqGHz: number,
  { dryHPa, vaporHPa, theta }: GasState
): number {
  const widthGHz = 5.6e-4 * (dryHPa + vaporHPa) * theta ** 0.8;
  const oxygen = 6.14e-5 / (widthGHz * (1 + (freqGHz / widthGHz) ** 2));
  const nitrogen =
    (1.4e-12 * dryHPa * theta ** 1.5) / (1 + 1.9e-5 * freqGHz ** 1.5);
  return freqGHz * dryHPa * theta ** 2 * (oxygen + nitrogen);
}

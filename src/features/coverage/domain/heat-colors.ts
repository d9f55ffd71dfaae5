import { clampToRange } from '@ridgelink/protocol';

import { HEAT_BAND_COUNT } from './heat-scale';

// Oklab is a linear map of the cube roots of the LMS cone responses, so
// interpolating those roots is interpolating in Oklab. The matrices are from
// Björn Ottosson's definition (2020). A colour library would add about 140 kB
// of bytecode to the bundle.

type Vector = readonly number[];

const LINEAR_RGB_TO_LMS = [
  [0.4122214708, 0.5363325363, 0.0514459929],
  [0.2119034982, 0.6806995451, 0.1073969566],
  [0.0883024619, 0.2817188376, 0.6299787005],
];
const LMS_TO_LINEAR_RGB = [
  [4.0767416621, -3.3077115913, 0.2309699292],
  [-1.2684380046, 2.6097574011, -0.3413193965],
  [-0.0041960863, -0.7034186147, 1.707614701],
];

/** One `#RRGGBB` colour for each band, evenly spaced in Oklab between two `#RRGGBB` colours. */
export function createHeatColors(lowHex: string, highHex: string): string[] {
  const lowRoots = convertHexToLmsRoots(lowHex);
  const highRoots = convertHexToLmsRoots(highHex);
  return Array.from({ length: HEAT_BAND_COUNT }, (_, band) => {
    const fraction = band / (HEAT_BAND_COUNT - 1);
    return convertLmsRootsToHex(
      lowRoots.map((low, index) => low + (highRoots[index]! - low) * fraction)
    );
  });
}

function convertHexToLmsRoots(hex: string): Vector {
  const linearRgb = [1, 3, 5].map((offset) =>
    decodeSrgb(parseInt(hex.slice(offset, offset + 2), 16) / 255)
  );
  return multiplyMatrix(LINEAR_RGB_TO_LMS, linearRgb).map(Math.cbrt);
}

function convertLmsRootsToHex(roots: Vector): string {
  const lms = roots.map((root) => root ** 3);
  const channels = multiplyMatrix(LMS_TO_LINEAR_RGB, lms).map((linear) =>
    Math.round(255 * encodeSrgb(clampToRange(linear, { min: 0, max: 1 })))
      .toString(16)
      .padStart(2, '0')
  );
  return `#${channels.join('').toUpperCase()}`;
}

function multiplyMatrix(matrix: readonly Vector[], vector: Vector): Vector {
  return matrix.map((row) =>
    row.reduce((sum, factor, index) => sum + factor * vector[index]!, 0)
  );
}

function decodeSrgb(encoded: number): number {
  return encoded <= 0.04045
    ? encoded / 12.92
    : ((encoded + 0.055) / 1.055) ** 2.4;
}

function encodeSrgb(linear: number): number {
  return linear <= 0.0031308
    ? linear * 12.92
    : 1.055 * linear ** (1 / 2.4) - 0.055;
}

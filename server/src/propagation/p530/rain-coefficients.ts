// Specific attenuation by rain: ITU-R P.838-3.

import { RADIANS_PER_DEGREE } from '@ridgelink/protocol';

/** Gaussian terms plus a linear term, all in log10 of the frequency in GHz. */
interface Regression {
  /** The amplitude, center and width of each term, named as in tables 1 to 4. */
  readonly terms: readonly {
    readonly a: number;
    readonly b: number;
    readonly c: number;
  }[];
  readonly slope: number;
  readonly intercept: number;
}

/** The specific attenuation in dB/km is `k · R^alpha` for a rain rate R in mm/h (equation 1). */
export interface RainCoefficients {
  readonly k: number;
  readonly alpha: number;
}

// Tables 1 to 4.
const LOG_K_HORIZONTAL: Regression = {
  terms: [
    { a: -5.3398, b: -0.10008, c: 1.13098 },
    { a: -0.35351, b: 1.2697, c: 0.454 },
    { a: -0.23789, b: 0.86036, c: 0.15354 },
    { a: -0.94158, b: 0.64552, c: 0.16817 },
  ],
  slope: -0.18961,
  intercept: 0.71147,
};
const LOG_K_VERTICAL: Regression = {
  terms: [
    { a: -3.80595, b: 0.56934, c: 0.81061 },
    { a: -3.44965, b: -0.22911, c: 0.51059 },
    { a: -0.39902, b: 0.73042, c: 0.11899 },
    { a: 0.50167, b: 1.07319, c: 0.27195 },
  ],
  slope: -0.16398,
  intercept: 0.63297,
};
const ALPHA_HORIZONTAL: Regression = {
  terms: [
    { a: -0.14318, b: 1.82442, c: -0.55187 },
    { a: 0.29591, b: 0.77564, c: 0.19822 },
    { a: 0.32177, b: 0.63773, c: 0.13164 },
    { a: -5.3761, b: -0.9623, c: 1.47828 },
    { a: 16.1721, b: -3.2998, c: 3.4399 },
  ],
  slope: 0.67849,
  intercept: -1.95537,
};
const ALPHA_VERTICAL: Regression = {
  terms: [
    { a: -0.07771, b: 2.3384, c: -0.76284 },
    { a: 0.56727, b: 0.95545, c: 0.54039 },
    { a: -0.20238, b: 1.1452, c: 0.26809 },
    { a: -48.2991, b: 0.791669, c: 0.116226 },
    { a: 48.5833, b: 0.791459, c: 0.116479 },
  ],
  slope: -0.053739,
  intercept: 0.83433,
};

/**
 * Returns the coefficients as a function of the elevation angle of the path (equations 4 and 5).
 * `tiltDeg` is 0 for horizontal and 90 for vertical polarization.
 */
export function createRainCoefficients(
  freqGHz: number,
  tiltDeg: number
): (elevationRad: number) => RainCoefficients {
  const kH = 10 ** evaluateRegression(LOG_K_HORIZONTAL, freqGHz);
  const kV = 10 ** evaluateRegression(LOG_K_VERTICAL, freqGHz);
  const productH = kH * evaluateRegression(ALPHA_HORIZONTAL, freqGHz);
  const productV = kV * evaluateRegression(ALPHA_VERTICAL, freqGHz);
  const tiltCosine = Math.cos(2 * tiltDeg * RADIANS_PER_DEGREE);

  return (elevationRad) => {
    const polarizationWeight = Math.cos(elevationRad) ** 2 * tiltCosine;
    const k = (kH + kV + (kH - kV) * polarizationWeight) / 2;
    const product =
      (productH + productV + (productH - productV) * polarizationWeight) / 2;
    return { k, alpha: product / k };
  };
}

/** Equations 2 and 3. */
function evaluateRegression(
  { terms, slope, intercept }: Regression,
  freqGHz: number
): number {
  const logFrequency = Math.log10(freqGHz);
  return terms.reduce(
    (sum, { a: amplitude, b: center, c: width }) =>
      sum + amplitude * Math.exp(-(((logFrequency - center) / width) ** 2)),
    slope * logFrequency + intercept
  );
}

/** A fit to the curves of TN101 against effective distance. `c1` and `c2` are in dB, the others in km. */
export interface ClimateCurve {
  readonly c1: number;
  readonly c2: number;
  readonly x1: number;
  readonly x2: number;
  readonly x3: number;
}

/** The frequency factor `base + peak / (1 + (sharpness · ln(0.133·k))²)`. */
interface FrequencyFactor {
  readonly base: number;
  readonly peak: number;
  readonly sharpness: number;
}

interface ClimateConstants {
  /** The all-year median, relative to the reference attenuation. */
  readonly median: ClimateCurve;
  /** The standard deviation of levels below the median. */
  readonly fading: ClimateCurve;
  readonly fadingFactor: FrequencyFactor;
  /** The standard deviation of levels above the median. */
  readonly enhancement: ClimateCurve;
  readonly enhancementFactor: FrequencyFactor;
  /** CD and zD of table 5.1: ducting scales the deviation beyond this normal deviate. */
  readonly ductingScale: number;
  readonly ductingDeviate: number;
}

export const CLIMATES = {
  equatorial: {
    median: { c1: -9.67, c2: 12.7, x1: 144.9, x2: 190.3, x3: 133.8 },
    fading: { c1: 2.13, c2: 159.5, x1: 762.2, x2: 123.6, x3: 94.5 },
    fadingFactor: { base: 1, peak: 0, sharpness: 0 },
    enhancement: { c1: 2.11, c2: 102.3, x1: 636.9, x2: 134.8, x3: 95.6 },
    enhancementFactor: { base: 1, peak: 0, sharpness: 0 },
    ductingScale: 1.224,
    ductingDeviate: 1.282,
  },
  'continental-subtropical': {
    median: { c1: -0.62, c2: 9.19, x1: 228.9, x2: 205.2, x3: 143.6 },
    fading: { c1: 2.66, c2: 7.67, x1: 100.4, x2: 172.5, x3: 136.4 },
    fadingFactor: { base: 1, peak: 0, sharpness: 0 },
    enhancement: { c1: 6.87, c2: 15.53, x1: 138.7, x2: 143.7, x3: 98.6 },
    enhancementFactor: { base: 0.93, peak: 0.31, sharpness: 2 },
    ductingScale: 0.801,
    ductingDeviate: 2.161,
  },
  'maritime-subtropical': {
    median: { c1: 1.26, c2: 15.5, x1: 262.6, x2: 185.2, x3: 99.8 },
    fading: { c1: 6.11, c2: 6.65, x1: 138.2, x2: 242.2, x3: 178.6 },
    fadingFactor: { base: 1, peak: 0, sharpness: 0 },
    enhancement: { c1: 10.08, c2: 9.6, x1: 165.3, x2: 225.7, x3: 129.7 },
    enhancementFactor: { base: 1, peak: 0, sharpness: 0 },
    ductingScale: 1.38,
    ductingDeviate: 1.282,
  },
  desert: {
    median: { c1: -9.21, c2: 9.05, x1: 84.1, x2: 101.1, x3: 98.6 },
    fading: { c1: 1.98, c2: 13.11, x1: 139.1, x2: 132.7, x3: 193.5 },
    fadingFactor: { base: 1, peak: 0, sharpness: 0 },
    enhancement: { c1: 3.68, c2: 159.3, x1: 464.4, x2: 93.1, x3: 94.2 },
    enhancementFactor: { base: 0.93, peak: 0.19, sharpness: 1.79 },
    ductingScale: 1,
    ductingDeviate: 20,
  },
  'continental-temperate': {
    median: { c1: -0.62, c2: 9.19, x1: 228.9, x2: 205.2, x3: 143.6 },
    fading: { c1: 2.68, c2: 7.16, x1: 93.7, x2: 186.8, x3: 133.5 },
    fadingFactor: { base: 0.92, peak: 0.25, sharpness: 1.77 },
    enhancement: { c1: 4.75, c2: 8.12, x1: 93.2, x2: 135.9, x3: 113.4 },
    enhancementFactor: { base: 0.93, peak: 0.31, sharpness: 2 },
    ductingScale: 1.224,
    ductingDeviate: 1.282,
  },
  'maritime-temperate-land': {
    median: { c1: -0.39, c2: 2.86, x1: 141.7, x2: 315.9, x3: 167.4 },
    fading: { c1: 6.86, c2: 10.38, x1: 187.8, x2: 169.6, x3: 108.9 },
    fadingFactor: { base: 1, peak: 0, sharpness: 0 },
    enhancement: { c1: 8.58, c2: 13.97, x1: 216, x2: 152, x3: 122.7 },
    enhancementFactor: { base: 1, peak: 0, sharpness: 0 },
    ductingScale: 1.518,
    ductingDeviate: 1.282,
  },
  'maritime-temperate-sea': {
    median: { c1: 3.15, c2: 857.9, x1: 2222, x2: 164.8, x3: 116.3 },
    fading: { c1: 8.51, c2: 169.8, x1: 609.8, x2: 119.9, x3: 106.6 },
    fadingFactor: { base: 1, peak: 0, sharpness: 0 },
    enhancement: { c1: 8.43, c2: 8.19, x1: 136.2, x2: 188.5, x3: 122.9 },
    enhancementFactor: { base: 1, peak: 0, sharpness: 0 },
    ductingScale: 1.518,
    ductingDeviate: 1.282,
  },
} satisfies Record<string, ClimateConstants>;

export type Climate = keyof typeof CLIMATES;

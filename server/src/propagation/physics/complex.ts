export interface Complex {
  readonly re: number;
  readonly im: number;
}

export function computeSquaredMagnitude(value: Complex): number {
  return value.re * value.re + value.im * value.im;
}

export function computeMagnitude(value: Complex): number {
  return Math.sqrt(computeSquaredMagnitude(value));
}

export function divideComplex(dividend: Complex, divisor: Complex): Complex {
  const scale = 1 / computeSquaredMagnitude(divisor);
  return {
    re: (dividend.re * divisor.re + dividend.im * divisor.im) * scale,
    im: (dividend.im * divisor.re - dividend.re * divisor.im) * scale,
  };
}

/** The principal square root of a value in the first quadrant, other than 0. */
export function computeSquareRoot(value: Complex): Complex {
  const re = Math.sqrt((computeMagnitude(value) + value.re) / 2);
  return { re, im: value.im / (2 * re) };
}

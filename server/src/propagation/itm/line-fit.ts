/** `intercept + slope · index`, in metres. */
export interface FittedLine {
  readonly interceptM: number;
  readonly slopeMPerSample: number;
}

/** Least-squares line through `valuesM[firstIndex..lastIndex]`, with half weight on the two end samples. */
export function fitLine(
  valuesM: Float64Array,
  firstIndex: number,
  lastIndex: number
): FittedLine {
  const intervalCount = lastIndex - firstIndex;
  const centreIndex = (firstIndex + lastIndex) / 2;
  const firstM = valuesM[firstIndex]!;
  const lastM = valuesM[lastIndex]!;
  let sumM = (firstM + lastM) / 2;
  let momentM = ((lastM - firstM) * intervalCount) / 4;
  for (let index = firstIndex + 1; index < lastIndex; index++) {
    const valueM = valuesM[index]!;
    sumM += valueM;
    momentM += valueM * (index - centreIndex);
  }
  const slopeMPerSample =
    (12 * momentM) / ((intervalCount ** 2 + 2) * intervalCount);
  return {
    interceptM: sumM / intervalCount - slopeMPerSample * centreIndex,
    slopeMPerSample,
  };
}

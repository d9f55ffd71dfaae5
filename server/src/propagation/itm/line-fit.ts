import type { PreparedProfile } from '../profile/prepared-profile';

/** `intercept + slope · index`, in metres. */
export interface FittedLine {
  readonly interceptM: number;
  readonly slopeMPerSample: number;
}

/**
 * ITM's least-squares line through the values h(i) at `firstIndex..lastIndex`, from the sums of h(i) and of
 * i·h(i). Both sums give half weight to the two end values.
 */
export function fitLine(
  firstIndex: number,
  lastIndex: number,
  sumM: number,
  momentM: number
): FittedLine {
  const intervalCount = lastIndex - firstIndex;
  const centerIndex = (firstIndex + lastIndex) / 2;
  const slopeMPerSample =
    (12 * (momentM - centerIndex * sumM)) /
    ((intervalCount ** 2 + 2) * intervalCount);
  return {
    interceptM: sumM / intervalCount - slopeMPerSample * centerIndex,
    slopeMPerSample,
  };
}

/** Fits the smallest range of samples that contains `startM..endM`, where `startM < endM`. */
export function fitTerrain(
  profile: PreparedProfile,
  rxIndex: number,
  startM: number,
  endM: number
): FittedLine {
  const { spacingM, elevationsM } = profile;
  const { areasM2, momentsM3, datumM } = profile.getIntegrals();
  const firstIndex = Math.trunc(startM / spacingM);
  const lastIndex = rxIndex - Math.trunc(rxIndex - endM / spacingM);
  // The second term turns the exact integral of x·h into the trapezoidal sum.
  const momentM =
    (momentsM3[lastIndex]! - momentsM3[firstIndex]!) / spacingM ** 2 +
    (elevationsM[lastIndex]! - elevationsM[firstIndex]!) / 6;
  const sumM = (areasM2[lastIndex]! - areasM2[firstIndex]!) / spacingM;
  const { interceptM, slopeMPerSample } = fitLine(
    firstIndex,
    lastIndex,
    sumM,
    momentM
  );
  return { interceptM: interceptM + datumM, slopeMPerSample };
}

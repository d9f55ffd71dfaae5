import { DEFAULT_MODEL_OPTIONS } from '@ridgelink/protocol';

import { PROPAGATION_MODELS } from '../../src/propagation';

/** A path sampled as the server samples it: every 90 m, in 16 to 4,000 intervals. */
export function buildPath({
  distanceM,
  txHeightM = 30,
  rxHeightM = 10,
  getElevationM = (_distanceM) => 0,
  centreLatDeg = 40,
}) {
  const intervalCount = Math.min(Math.max(Math.ceil(distanceM / 90), 16), 4000);
  const elevationsM = Float64Array.from(
    { length: intervalCount + 1 },
    (_, index) => getElevationM((distanceM * index) / intervalCount)
  );
  return {
    profile: { elevationsM, distanceM },
    txHeightM,
    rxHeightM,
    centreLatDeg,
  };
}

/** An elevation function with triangular ridges on a plain at sea level. */
export function createRidges(...ridges) {
  return (distanceM) =>
    Math.max(
      0,
      ...ridges.map(
        ({ atM, heightM, halfWidthM = 450 }) =>
          heightM * (1 - Math.abs(distanceM - atM) / halfWidthM)
      )
    );
}

export function reversePath(path) {
  return {
    ...path,
    profile: {
      ...path.profile,
      elevationsM: path.profile.elevationsM.toReversed(),
    },
    txHeightM: path.rxHeightM,
    rxHeightM: path.txHeightM,
  };
}

/** Runs `model` at 450 MHz with the default options, unless `parameters` overrides them. */
export function computeLoss(model, path, parameters = {}) {
  const { losses, warnings } = PROPAGATION_MODELS[model]({
    ...DEFAULT_MODEL_OPTIONS,
    freqMHz: 450,
    ...parameters,
  })(path);
  const totalDb = losses.reduce((sum, { db }) => sum + db, 0);
  return {
    losses,
    warnings,
    totalDb,
    excessDb: totalDb - losses[0].db,
    rowsDb: Object.fromEntries(losses.map(({ name, db }) => [name, db])),
  };
}

import { DEFAULT_MODEL_OPTIONS } from '@ridgelink/protocol';

import { PROPAGATION_MODELS } from '../../src/propagation';
import { createRadioPath } from '../../src/propagation/physics/path-geometry';
import { PreparedProfile } from '../../src/propagation/profile/prepared-profile';

export function buildSampledPath({
  elevationsM,
  spacingM,
  txHeightM,
  rxHeightM,
  centerLatDeg = 40,
}) {
  const profile = new PreparedProfile();
  profile.load(elevationsM, spacingM);
  return createRadioPath(
    profile,
    elevationsM.length - 1,
    txHeightM,
    rxHeightM,
    centerLatDeg
  );
}

/** A path sampled as the server samples it: every 90 m, in 16 to 4,000 intervals. */
export function buildPath({
  distanceM,
  txHeightM = 30,
  rxHeightM = 10,
  getElevationM = (_distanceM) => 0,
  centerLatDeg = 40,
}) {
  const intervalCount = Math.min(Math.max(Math.ceil(distanceM / 90), 16), 4000);
  const elevationsM = Float64Array.from(
    { length: intervalCount + 1 },
    (_, index) => getElevationM((distanceM * index) / intervalCount)
  );
  return buildSampledPath({
    elevationsM,
    spacingM: distanceM / intervalCount,
    txHeightM,
    rxHeightM,
    centerLatDeg,
  });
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

export function reversePath({ profile, txHeightM, rxHeightM, centerLatDeg }) {
  return buildSampledPath({
    elevationsM: profile.elevationsM.toReversed(),
    spacingM: profile.spacingM,
    txHeightM: rxHeightM,
    rxHeightM: txHeightM,
    centerLatDeg,
  });
}

/** `model` at 450 MHz with the default options, unless `parameters` overrides them. */
export function createModel(model, parameters = {}) {
  return PROPAGATION_MODELS[model]({
    ...DEFAULT_MODEL_OPTIONS,
    freqMHz: 450,
    ...parameters,
  });
}

export function computeLoss(model, path, parameters = {}) {
  return collectLoss(createModel(model, parameters), path);
}

export function collectLoss(recordLoss, path) {
  const losses = [];
  const warnings = [];
  recordLoss(path, {
    addLoss: (name, db) => losses.push({ name, db }),
    addWarning: (text) => warnings.push(text),
  });
  const totalDb = losses.reduce((sum, { db }) => sum + db, 0);
  return {
    losses,
    warnings,
    totalDb,
    excessDb: totalDb - losses[0].db,
    rowsDb: Object.fromEntries(losses.map(({ name, db }) => [name, db])),
  };
}

import { describe, it } from 'node:test';

import { computeBearingDeg, computeDestination } from '@ridgelink/protocol';

import { createP1812Predictor } from '../src/propagation/p1812/prediction';
import { listZoneSections } from '../src/propagation/p1812/zone-sections';
import { createRadioPath } from '../src/propagation/physics/path-geometry';
import { PreparedProfile } from '../src/propagation/profile/prepared-profile';
import { assertClose } from '../test/propagation/assertions';
import { readVectors } from './reference-data';

const vectors = readVectors('p1812');

function prepareProfile(elevationsM, distancesM) {
  const profile = new PreparedProfile();
  profile.loadAtDistances(elevationsM, distancesM);
  return profile;
}

function buildPath({ profileId, pointCount, inputs }) {
  const profile = vectors.profiles.find(({ id }) => id === profileId);
  const readColumn = (name) =>
    Float64Array.from(profile[name].slice(0, pointCount));
  const distancesM = readColumn('distanceKm').map((km) => km * 1000);
  const elevationsM = readColumn('elevationM');
  const tx = { lat: inputs.txLatDeg, lon: inputs.txLonDeg };
  const rx = { lat: inputs.rxLatDeg, lon: inputs.rxLonDeg };
  const center = computeDestination(
    tx,
    computeBearingDeg(tx, rx),
    distancesM.at(-1) / 2
  );
  const clutteredElevationsM = readColumn('clutterHeightM').map(
    (heightM, index) => elevationsM[index] + heightM
  );
  return {
    terrain: createRadioPath(
      prepareProfile(elevationsM, distancesM),
      pointCount - 1,
      inputs.txHeightM,
      inputs.rxHeightM,
      center.lat
    ),
    clutteredProfile: prepareProfile(clutteredElevationsM, distancesM),
    sections: listZoneSections(pointCount, (index) => profile.zoneCode[index]),
    txCoastDistanceKm: inputs.txCoastDistanceKm,
    rxCoastDistanceKm: inputs.rxCoastDistanceKm,
  };
}

/** The prediction's values under the keys of the vector file. */
function listValues(prediction) {
  const { mechanisms, profile, climate } = prediction;
  return Object.entries({
    txHorizonDistanceKm: profile.tx.horizonDistanceKm,
    rxHorizonDistanceKm: profile.rx.horizonDistanceKm,
    txHorizonAngleMrad: profile.tx.horizonAngleMrad,
    rxHorizonAngleMrad: profile.rx.horizonAngleMrad,
    angularDistanceMrad: profile.angularDistanceMrad,
    effectiveEarthRadiusKm: profile.earthRadiusKm,
    txDiffractionSurfaceAmslM: profile.diffractionSurface.txElevationM,
    rxDiffractionSurfaceAmslM: profile.diffractionSurface.rxElevationM,
    txDuctingEffectiveHeightM: profile.tx.ductingHeightM,
    rxDuctingEffectiveHeightM: profile.rx.ductingHeightM,
    terrainRoughnessM: profile.roughnessM,
    seaFraction: climate.seaFraction,
    beta0Percent: climate.beta0Percent,
    lineOfSightLossDb: mechanisms.lineOfSightDb,
    minimumLineOfSightLossDb: mechanisms.minLineOfSightDb,
    diffractionDb: prediction.excessDiffractionDb,
    diffractionBasicLossDb: mechanisms.diffractionDb,
    ductingLossDb: mechanisms.ductingDb,
    troposcatterLossDb: mechanisms.troposcatterDb,
    basicLossDb: prediction.basicLossDb,
  });
}

for (const group of ['officialCases', 'generatedCases']) {
  describe(`P.1812 ${group}`, () => {
    for (const testCase of vectors[group]) {
      it(testCase.id, () => {
        const prediction = createP1812Predictor(testCase.inputs)(
          buildPath(testCase)
        );
        for (const [key, value] of listValues(prediction)) {
          const expected = testCase.expected[key];
          const tolerance = key.endsWith('Db')
            ? 0.001
            : 1e-6 * Math.max(Math.abs(expected), 1);
          assertClose(value, expected, tolerance, key);
        }
      });
    }
  });
}

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertAtLeast, assertClose } from './assertions';
import { buildPath, computeLoss } from './paths';

/** Low antennas at VHF beyond the horizon, where the surface wave carries the signal. */
const SEA_PATH = buildPath({ distanceM: 40_000, txHeightM: 3, rxHeightM: 3 });

function computeSeaDb(model, options) {
  return computeLoss(model, SEA_PATH, { freqMHz: 40, ...options }).totalDb;
}

describe('polarization', () => {
  for (const model of ['basic', 'deygout', 'itm', 'p1812']) {
    it(`lets a vertical wave follow the sea better in ${model}`, () => {
      const horizontalDb = computeSeaDb(model, {
        groundType: 'sea-water',
        polarization: 'H',
      });
      const verticalDb = computeSeaDb(model, {
        groundType: 'sea-water',
        polarization: 'V',
      });
      assertAtLeast(horizontalDb - verticalDb, 10);
    });
  }
});

describe('groundType', () => {
  for (const model of ['basic', 'deygout', 'itm']) {
    it(`lowers the vertical surface-wave loss of ${model} from poor ground to sea water`, () => {
      const lossesDb = [
        'poor',
        'average',
        'good',
        'fresh-water',
        'sea-water',
      ].map((groundType) => computeSeaDb(model, { groundType, freqMHz: 30 }));
      for (let index = 1; index < lossesDb.length; index++) {
        assertAtLeast(
          lossesDb[index - 1] - lossesDb[index],
          0.1,
          `step ${index}`
        );
      }
    });
  }
});

describe('clutter in p1812', () => {
  function computeClutterDb(clutter, elevationM) {
    const path = buildPath({
      distanceM: 5000,
      rxHeightM: 2,
      getElevationM: () => elevationM,
    });
    return computeLoss('p1812', path, { clutter }).totalDb;
  }

  for (const [lower, higher] of [
    ['none', 'suburban'],
    ['suburban', 'urban'],
    ['urban', 'dense-urban'],
  ]) {
    it(`costs more for ${higher} than for ${lower}`, () => {
      assertAtLeast(
        computeClutterDb(higher, 100) - computeClutterDb(lower, 100),
        1
      );
    });
  }

  it('is the same for forest and urban, both 15 m high', () => {
    assert.equal(
      computeClutterDb('forest', 100),
      computeClutterDb('urban', 100)
    );
  });

  it('is absent from the sea', () => {
    assert.equal(computeClutterDb('urban', 0), computeClutterDb('none', 0));
  });

  it('is present on land below sea level', () => {
    assertClose(
      computeClutterDb('urban', -50),
      computeClutterDb('urban', 100),
      1e-6
    );
  });
});

describe('rain in p530', () => {
  function computeRainDb(parameters) {
    const path = buildPath({ distanceM: 20_000, txHeightM: 60, rxHeightM: 60 });
    return computeLoss('p530', path, {
      freqMHz: 18_000,
      rainRateMmH: 42,
      ...parameters,
    }).rowsDb.Rain;
  }

  it('acts over an effective length: 33.9 dB at 18 GHz, 20 km and 42 mm/h', () => {
    assertClose(computeRainDb({ polarization: 'V' }), 33.9, 0.05);
  });

  it('attenuates horizontal polarization more', () => {
    assertAtLeast(computeRainDb({ polarization: 'H' }), 33.9 + 3);
  });

  it('costs nothing at a rate of 0', () => {
    assert.equal(computeRainDb({ rainRateMmH: 0 }), 0);
  });

  it('costs nothing below 1 GHz', () => {
    assert.equal(computeRainDb({ freqMHz: 900 }), 0);
  });
});

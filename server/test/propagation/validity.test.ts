import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MODEL_IDS } from '@ridgelink/protocol';

import { buildPath, computeLoss, createRidges } from './paths';

const VALID = { distanceM: 5000, txHeightM: 60, rxHeightM: 5 };

function listWarnings(model, pathOptions = {}, parameters = {}) {
  const path = buildPath({ ...VALID, ...pathOptions });
  return computeLoss(model, path, { freqMHz: 1500, ...parameters }).warnings;
}

describe('a request within every limit', () => {
  for (const model of MODEL_IDS) {
    it(`has no warning from ${model}`, () => {
      assert.deepEqual(listWarnings(model), []);
    });

    it(`has no warning from ${model} at 100 m, which every sweep contains`, () => {
      assert.deepEqual(listWarnings(model, { distanceM: 100 }), []);
    });
  }

  it('has no warning from itm between steep mountains', () => {
    const getElevationM = createRidges(
      { atM: 500, heightM: 900 },
      { atM: 4500, heightM: 900 }
    );
    assert.deepEqual(listWarnings('itm', { getElevationM }), []);
  });
});

describe('a frequency outside the band', () => {
  for (const [model, freqMHz, message] of [
    ['itm', 19, /Longley-Rice covers 20–20,000 MHz/],
    ['itm', 20_001, /Longley-Rice covers 20–20,000 MHz/],
    ['p1812', 29, /P\.1812 covers 30–6,000 MHz/],
    ['p1812', 6001, /P\.1812 covers 30–6,000 MHz/],
  ]) {
    it(`is uncomputable for ${model} at ${freqMHz} MHz`, () => {
      assert.throws(() => listWarnings(model, {}, { freqMHz }), {
        name: 'UncomputableError',
        message,
      });
    });
  }

  for (const [model, freqMHz, warning] of [
    ['basic', 7, /Basic covers 30–100,000 MHz/],
    ['deygout', 7, /Deygout covers 30–100,000 MHz/],
    ['hata', 2400, /Hata covers 150–1,500 MHz/],
    ['cost231', 450, /COST-231 covers 1,500–2,000 MHz/],
    ['p530', 7, /P\.530 covers 30–100,000 MHz/],
  ]) {
    it(`is computed with a warning by ${model} at ${freqMHz} MHz`, () => {
      assert.match(listWarnings(model, {}, { freqMHz }).join(), warning);
    });
  }
});

describe('an antenna on the ground', () => {
  for (const [model, minHeightM, warning] of [
    ['basic', 0.5, /raised to 1\.6 ft \(0\.5 m\)/],
    ['deygout', 0.5, /raised to 1\.6 ft \(0\.5 m\)/],
    ['itm', 0.5, /raised to 1\.6 ft \(0\.5 m\)/],
    ['p1812', 1, /raised to 3\.3 ft \(1 m\)/],
    ['p530', 0.5, /raised to 1\.6 ft \(0\.5 m\)/],
  ]) {
    it(`has the loss of ${minHeightM} m in ${model}`, () => {
      const [groundedDb, raisedDb] = [0, minHeightM].map((rxHeightM) =>
        computeLoss(model, buildPath({ ...VALID, rxHeightM })).totalDb.toFixed(
          3
        )
      );
      assert.equal(groundedDb, raisedDb);
    });

    it(`has a warning from ${model}`, () => {
      assert.match(listWarnings(model, { txHeightM: 0 }).join(), warning);
    });
  }
});

describe('a warning names the limit for', () => {
  for (const model of ['itm', 'p1812']) {
    it(`an airborne receiver in ${model}`, () => {
      assert.match(
        listWarnings(model, { rxHeightM: 10_668 }).join(),
        /up to 9,842\.5 ft \(3,000 m\)/
      );
    });
  }

  it('a low base station in hata', () => {
    assert.match(
      listWarnings('hata', { txHeightM: 15 }).join(),
      /higher antenna 98\.4 ft \(30 m\) to 656\.2 ft \(200 m\)/
    );
  });

  it('a high mobile in hata', () => {
    assert.match(
      listWarnings('hata', { rxHeightM: 20 }).join(),
      /lower antenna 3\.3 ft \(1 m\) to 32\.8 ft \(10 m\)/
    );
  });

  it('a long path in hata', () => {
    assert.match(
      listWarnings('hata', { distanceM: 21_000 }).join(),
      /up to 12\.4 mi \(20 km\)/
    );
  });

  it('an obstructed path in p530', () => {
    const getElevationM = createRidges({ atM: 2500, heightM: 100 });
    assert.match(
      listWarnings('p530', { getElevationM }).join(),
      /line-of-sight links/
    );
  });

  it('rain on a long path in p530', () => {
    const longPath = { distanceM: 61_000, txHeightM: 300, rxHeightM: 300 };
    assert.match(
      listWarnings('p530', longPath, { rainRateMmH: 10 }).join(),
      /up to 37\.3 mi \(60 km\)/
    );
  });
});

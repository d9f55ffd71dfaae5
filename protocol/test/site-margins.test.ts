import assert from 'node:assert/strict';
import { test } from 'node:test';

import { reverseLink, summarizeMargins } from '../src';

const REQUEST = {
  transmitter: {
    lat: 0,
    lon: 0,
    heightM: 30,
    heightRef: 'AGL',
    freqMHz: 450,
    powerDbm: 47,
    txGainDbi: 6,
    rangeM: 10_000,
    surroundings: 'open',
  },
  receiver: {
    altitudeM: 2000,
    altitudeRef: 'AMSL',
    rxGainDbi: 1,
    sensitivityDbm: -110,
    surroundings: 'dense',
  },
  model: { model: 'itm' },
};
const TALK_BACK = { powerDbm: 37, sensitivityDbm: -118 };

/** Each target's latitude stands for its talk-out margin, and its longitude for its talk-back margin. */
function summarize(targets) {
  return summarizeMargins(
    { ...REQUEST, targets },
    { lat: 0, lon: 0 },
    ({ transmitter, rxLat }) =>
      transmitter.powerDbm === TALK_BACK.powerDbm ? transmitter.lon : rxLat
  );
}

test('a reversed link keeps each antenna with its end', () => {
  const link = reverseLink({ ...REQUEST, rxLat: 1, rxLon: 2 }, TALK_BACK);
  assert.deepEqual(link, {
    transmitter: {
      lat: 1,
      lon: 2,
      heightM: 2000,
      heightRef: 'AMSL',
      freqMHz: 450,
      powerDbm: 37,
      txGainDbi: 1,
      rangeM: 10_000,
      surroundings: 'dense',
    },
    receiver: {
      altitudeM: 30,
      altitudeRef: 'AGL',
      rxGainDbi: 6,
      sensitivityDbm: -118,
      surroundings: 'open',
    },
    model: { model: 'itm' },
    rxLat: 0,
    rxLon: 0,
  });
});

test('the margin is the worst among the targets reached', () => {
  const summary = summarize([{ lat: 20 }, { lat: -5 }, { lat: 8 }]);
  assert.equal(summary.marginDb, 8);
  assert.deepEqual(summary.unreachedTargetIndices, [1]);
});

test('with no target reached, the margin is the nearest miss', () => {
  assert.equal(summarize([{ lat: -9 }, { lat: -5 }]).marginDb, -5);
});

test('a group counts once, by its best member', () => {
  const summary = summarize([
    { lat: -5, group: 'a' },
    { lat: 12, group: 'a' },
    { lat: 20 },
  ]);
  assert.equal(summary.marginDb, 12);
  assert.equal(summary.reachedGroupCount, 2);
  assert.deepEqual(summary.unreachedTargetIndices, []);
});

test('the weaker direction sets the margin', () => {
  const summary = summarize([
    { lat: 10 },
    { lat: 17, lon: 7, talkBack: TALK_BACK },
  ]);
  assert.equal(summary.marginDb, 7);
  assert.deepEqual(summary.limit, { targetIndex: 1, direction: 'talk-back' });
});

test('a target without a link is not reached, and sets no margin', () => {
  const summary = summarize([{ lat: null }]);
  assert.equal(summary.marginDb, null);
  assert.deepEqual(summary.unreachedTargetIndices, [0]);
});

import { coverageRequestSchema } from '@ridgelink/protocol';

import {
  buildCoverageRequest,
  isSamePlan,
} from '@/features/preferences/domain/plan';

import { createPlan, VALLEY } from '../../support/preferences-fixtures';

const buildRequest = (changes) => buildCoverageRequest(createPlan(changes));

describe('buildCoverageRequest', () => {
  it('converts feet and miles to metres', () => {
    expect(
      buildRequest({
        transmitter: { heightFt: 100, rangeMi: 10 },
        receiver: { altitudeFt: 10 },
      })
    ).toMatchObject({
      transmitter: { heightM: 30.48, rangeM: 16_093.44 },
      receiver: { altitudeM: 3.048 },
    });
  });

  it.each([
    [10, 'W'],
    [10, 'dBW'],
    [40, 'dBm'],
  ])('sends %d %s as 40 dBm', (power, powerUnit) => {
    expect(
      buildRequest({ transmitter: { power, powerUnit } }).transmitter.powerDbm
    ).toBe(40);
  });

  it('subtracts both cable losses from the power', () => {
    const { transmitter } = buildRequest({
      transmitter: { power: 10, txCableLossDb: 2 },
      receiver: { rxCableLossDb: 0.5 },
    });

    expect(transmitter.powerDbm).toBe(37.5);
  });

  it('keeps the height reference of each end', () => {
    expect(buildRequest({ transmitter: { heightRef: 'AMSL' } })).toMatchObject({
      transmitter: { heightRef: 'AMSL' },
      receiver: { altitudeRef: 'AGL' },
    });
  });

  it.each([
    ['basic', ['polarization', 'groundType']],
    ['deygout', ['polarization', 'groundType']],
    ['itm', ['polarization', 'groundType']],
    ['p1812', ['polarization', 'clutter']],
    ['hata', ['areaType']],
    ['cost231', ['areaType']],
    ['p530', ['polarization', 'rainRateMmH']],
  ])('sends only the options that %s supports', (model, optionNames) => {
    expect(Object.keys(buildRequest({ model: { model } }).model)).toEqual([
      'model',
      ...optionNames,
    ]);
  });

  it.each([
    { heightFt: 0, rangeMi: 0.1 },
    { heightFt: 100_000, rangeMi: 200, power: 10_000_000 },
  ])('stays within the protocol at the limits %j', (transmitter) => {
    expect(
      coverageRequestSchema.safeParse(buildRequest({ transmitter })).error
    ).toBeUndefined();
  });
});

describe('isSamePlan', () => {
  it.each([
    { transmitter: { heightFt: 51 } },
    { transmitter: { heightRef: 'AMSL' } },
    { transmitter: { freqMHz: 451 } },
    { transmitter: { power: 6 } },
    { transmitter: { txGainDbi: 4 } },
    { transmitter: { txCableLossDb: 1 } },
    { transmitter: { rangeMi: 16 } },
    { receiver: { altitudeFt: 7 } },
    { receiver: { altitudeRef: 'AMSL' } },
    { receiver: { rxGainDbi: 1 } },
    { receiver: { rxCableLossDb: 1 } },
    { receiver: { sensitivityDbm: -100 } },
    { model: { model: 'basic' } },
    { model: { polarization: 'H' } },
    { model: { groundType: 'poor' } },
  ])('is false after the change %j', (changes) => {
    expect(isSamePlan(createPlan(), createPlan(changes))).toBe(false);
  });

  it('is false for another transmitter position', () => {
    expect(
      isSamePlan(createPlan(), { ...createPlan(), transmitterPosition: VALLEY })
    ).toBe(false);
  });

  it('is false for another server', () => {
    const otherPlan = {
      ...createPlan(),
      serverUrl: 'https://other.example.org',
    };

    expect(isSamePlan(createPlan(), otherPlan)).toBe(false);
  });

  it('is false when cable loss moves between the ends', () => {
    expect(
      isSamePlan(
        createPlan({ transmitter: { txCableLossDb: 2 } }),
        createPlan({ receiver: { rxCableLossDb: 2 } })
      )
    ).toBe(false);
  });

  it('is false when more power offsets more cable loss', () => {
    const createPowerPlan = (power, txCableLossDb) =>
      createPlan({ transmitter: { power, powerUnit: 'dBm', txCableLossDb } });

    expect(isSamePlan(createPowerPlan(37, 0), createPowerPlan(40, 3))).toBe(
      false
    );
  });

  it('is true for the same power in another unit', () => {
    const transmitter = { power: 10 * Math.log10(5000), powerUnit: 'dBm' };

    expect(isSamePlan(createPlan(), createPlan({ transmitter }))).toBe(true);
  });

  it('is true after a change to an option that the model ignores', () => {
    expect(
      isSamePlan(createPlan(), createPlan({ model: { rainRateMmH: 50 } }))
    ).toBe(true);
  });
});

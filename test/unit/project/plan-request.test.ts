import { coverageRequestSchema } from '@ridgelink/protocol';

import {
  buildCoverageRequest,
  isSamePlan,
  listMissingCapabilities,
} from '@/features/project/domain/plan-request';

import {
  createPlan,
  FOOT_M,
  MILE_M,
  SERVER,
  VALLEY,
} from '../../support/project-fixtures';

const buildRequest = (changes) => buildCoverageRequest(createPlan(changes));

describe('buildCoverageRequest', () => {
  it('subtracts both cable losses from the power', () => {
    const { transmitter } = buildRequest({
      transmitter: { powerDbm: 40, cableLossDb: 2 },
      receiver: { cableLossDb: 0.5 },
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
    ['p530', ['polarization', 'rainRateMmH', 'climate']],
  ])('sends only the options that %s supports', (model, optionNames) => {
    expect(Object.keys(buildRequest({ propagation: { model } }).model)).toEqual(
      ['model', ...optionNames]
    );
  });

  it.each([
    { transmitter: { heightM: 0 }, rangeM: 0.1 * MILE_M },
    {
      transmitter: { heightM: 100_000 * FOOT_M, powerDbm: 100 },
      rangeM: 200 * MILE_M,
    },
  ])('stays within the protocol at the limits %j', (changes) => {
    expect(
      coverageRequestSchema.safeParse(buildRequest(changes)).error
    ).toBeUndefined();
  });
});

it('sends typed climate figures in place of a climate', () => {
  const figures = { geoclimaticFactor: 2e-5, refractivityIncreaseN: 12 };
  const propagation = { model: 'p530', climate: 'figures', ...figures };

  expect(buildRequest({ propagation }).model.climate).toEqual(figures);
});

describe('on a server without capabilities', () => {
  const server = { ...SERVER, capabilities: [] };
  const plan = createPlan({ propagation: { reliabilityPercent: 90 } }, server);

  it('the request has no extension fields', () => {
    expect(JSON.stringify(buildCoverageRequest(plan))).not.toMatch(
      /surroundings|reliability/
    );
  });

  it('the features in use are listed as missing', () => {
    expect(listMissingCapabilities(plan)).toEqual([
      'surroundings',
      'reliability',
    ]);
  });

  it('nothing is missing from a plan with open surroundings', () => {
    const station = { surroundings: 'open' };

    expect(
      listMissingCapabilities(
        createPlan({ transmitter: station, receiver: station }, server)
      )
    ).toEqual([]);
  });
});

describe('isSamePlan', () => {
  it.each([
    { transmitter: { heightM: 16 } },
    { transmitter: { heightRef: 'AMSL' } },
    { propagation: { freqMHz: 451 } },
    { transmitter: { powerDbm: 38 } },
    { transmitter: { gainDbi: 4 } },
    { transmitter: { cableLossDb: 1 } },
    { rangeM: 16 * MILE_M },
    { receiver: { heightM: 2 } },
    { receiver: { heightRef: 'AMSL' } },
    { receiver: { gainDbi: 1 } },
    { receiver: { cableLossDb: 1 } },
    { receiver: { sensitivityDbm: -100 } },
    { propagation: { model: 'basic' } },
    { propagation: { polarization: 'H' } },
    { propagation: { clutter: 'forest' } },
    { propagation: { reliabilityPercent: 90 } },
    { receiver: { surroundings: 'open' } },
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
      server: { ...SERVER, url: 'https://other.example.org' },
    };

    expect(isSamePlan(createPlan(), otherPlan)).toBe(false);
  });

  it('is false when cable loss moves between the ends', () => {
    expect(
      isSamePlan(
        createPlan({ transmitter: { cableLossDb: 2 } }),
        createPlan({ receiver: { cableLossDb: 2 } })
      )
    ).toBe(false);
  });

  it('is false when more power offsets more cable loss', () => {
    const createPowerPlan = (powerDbm, cableLossDb) =>
      createPlan({ transmitter: { powerDbm, cableLossDb } });

    expect(isSamePlan(createPowerPlan(37, 0), createPowerPlan(40, 3))).toBe(
      false
    );
  });

  it('is true for the same power in another unit', () => {
    const transmitter = { powerUnit: 'dBm' };

    expect(isSamePlan(createPlan(), createPlan({ transmitter }))).toBe(true);
  });

  it('is true after a change to an option that the model ignores', () => {
    expect(
      isSamePlan(createPlan(), createPlan({ propagation: { rainRateMmH: 50 } }))
    ).toBe(true);
  });
});

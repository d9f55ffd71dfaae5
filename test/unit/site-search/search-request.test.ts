import {
  CAPABILITIES,
  computeDistanceM,
  createTalkOutLink,
  reverseLink as reverseLinkRequest,
  siteSearchRequestSchema,
} from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { buildLinkRequest } from '@/features/link/domain/link-result';
import {
  createLinkInput,
  resolveLink,
} from '@/features/link/domain/link-selection';
import { ANTENNA_PARAMETERS } from '@/features/project/domain/antenna';
import { createDefaultValues } from '@/features/project/domain/parameter-declaration';
import { createSite } from '@/features/project/domain/project';
import { createSearchPlan } from '@/features/site-search/domain/search-plan';
import { EMPTY_QUERY } from '@/features/site-search/domain/search-query';
import { createSearchInput } from '@/features/site-search/domain/search-request';

import {
  createNamedSite,
  createTestProject,
  FOOT_M,
  MESA,
  VALLEY,
} from '../../support/project-fixtures';

const MESA_SITE = { type: 'site', id: 'Mesa' };
const VALLEY_POINT = { type: 'point', id: 'v', name: 'V', position: VALLEY };
const SECTOR = {
  ...createDefaultValues(ANTENNA_PARAMETERS),
  kind: 'sector',
  azimuthDeg: 135,
};
const SERVER = { url: 'https://radio.example.org', capabilities: CAPABILITIES };
const CANDIDATE_POSITION = { lat: 37.45, lon: -105.15 };

function createInput(project, queryChanges) {
  const query = { ...EMPTY_QUERY, ...queryChanges };
  return createSearchInput(createSearchPlan(project, query), SERVER);
}

describe('the links that a search stands for', () => {
  // Quarters are exact in binary, so that sums in any order are equal.
  const createQuarters = (min, max) =>
    fc.integer({ min: min * 4, max: max * 4 }).map((count) => count / 4);
  const stationArbitrary = fc.record({
    heightM: createQuarters(1, 100),
    powerDbm: createQuarters(0, 50),
    gainDbi: createQuarters(-3, 20),
    cableLossDb: createQuarters(0, 10),
    sensitivityDbm: createQuarters(-140, -80),
    antenna: fc.constantFrom(null, SECTOR),
    surroundings: fc.constantFrom('open', 'mixed', 'dense'),
  });

  /** The sweep range is part of every request, and affects no link. */
  const omitRange = (request) => ({
    ...request,
    transmitter: { ...request.transmitter, rangeM: undefined },
  });

  it.each([
    ['a site', MESA_SITE, { type: 'sites', siteIds: ['new', 'Mesa'] }],
    ['a point', VALLEY_POINT, { type: 'tap', position: VALLEY }],
  ])('are those that the app opens to %s', (_, target, selection) => {
    const property = fc.property(
      stationArbitrary,
      stationArbitrary,
      stationArbitrary,
      (transmitter, receiver, station) => {
        const project = createTestProject({
          transmitter,
          receiver,
          sites: [createNamedSite('Mesa', MESA, { station })],
        });
        const { request, setup } = createInput(project, {
          targets: [target],
          mastHeightM: 25,
        });
        const site = createSite('New', CANDIDATE_POSITION, setup);
        const chosenProject = {
          ...project,
          sites: [...project.sites, { ...site, id: 'new' }],
          activeSiteId: 'new',
        };
        const openedLinks = [false, true].map((isReversed) => {
          const link = resolveLink(chosenProject, { ...selection, isReversed });
          return buildLinkRequest(createLinkInput(chosenProject, link, SERVER));
        });

        const [sent] = request.targets;
        const talkOut = createTalkOutLink(request, CANDIDATE_POSITION, sent);
        const talkBack = reverseLinkRequest(talkOut, sent.talkBack);
        expect([talkOut, talkBack].map(omitRange)).toEqual(
          openedLinks.map(omitRange)
        );
      }
    );
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('have no talk-back from a site with another model', () => {
    const propagation = { model: 'deygout' };
    const project = createTestProject({
      sites: [createNamedSite('Mesa', MESA, { propagation })],
    });

    const { request } = createInput(project, { targets: [MESA_SITE] });

    expect(request.targets[0].talkBack).toBeUndefined();
  });
});

describe('the request', () => {
  it('replaces a height above sea level with a 50 ft mast', () => {
    const transmitter = { heightM: 3000, heightRef: 'AMSL' };

    const { request } = createInput(createTestProject({ transmitter }));

    expect(request.transmitter).toMatchObject({
      heightM: expect.closeTo(50 * FOOT_M),
      heightRef: 'AGL',
    });
  });

  it('does not carry an azimuth to the new site', () => {
    const transmitter = { antenna: SECTOR };

    const { request } = createInput(createTestProject({ transmitter }));

    expect(request.transmitter.antenna.kind).toBe('sector');
    expect(request.transmitter.antenna.azimuthDeg).toBeUndefined();
  });

  it('leaves out a site that was deleted', () => {
    const { request } = createInput(createTestProject(), {
      targets: [MESA_SITE, VALLEY_POINT],
    });

    expect(request.targets).toMatchObject([VALLEY]);
  });

  it('searches a valid disc that holds places on both sides of 180°', () => {
    const positions = [179.9, -179.7].map((lon) => ({ lat: -16.8, lon }));
    const targets = positions.map((position, index) => ({
      ...VALLEY_POINT,
      id: String(index),
      position,
    }));

    const { request } = createInput(createTestProject(), { targets });

    const { transmitter } = siteSearchRequestSchema.parse(request);
    expect(transmitter.lon).toBeCloseTo(-179.9);
    expect(transmitter.rangeM).toBeGreaterThan(
      computeDistanceM(...positions) / 2
    );
  });
});

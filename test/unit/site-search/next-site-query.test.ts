import { createNextSiteQuery } from '@/features/site-search/domain/next-site-query';

import {
  createNamedSite,
  createTestProject,
  MESA,
  SUMMIT,
  VALLEY,
} from '../../support/project-fixtures';

const listIds = (items) => items.map(({ id }) => id).sort();

function createQuery(groups, activeSiteId = null) {
  const project = createTestProject({
    transmitterPosition: null,
    sites: groups.flat(),
    activeSiteId,
  });
  return createNextSiteQuery(project, groups.map(listIds));
}

describe('createNextSiteQuery', () => {
  const mesa = createNamedSite('Mesa', MESA);
  const valley = createNamedSite('Valley', VALLEY);

  it('keeps 50 targets: the small group, and the sites nearest to it', () => {
    const chain = Array.from({ length: 80 }, (_, index) =>
      createNamedSite(`${index}`, { lat: 37 + index / 100, lon: -106 })
    );
    const loneSite = createNamedSite('Lone', { ...SUMMIT, lat: 39 });

    const { targets } = createQuery([chain, [loneSite]]);

    expect(listIds(targets)).toEqual(listIds([loneSite, ...chain.slice(31)]));
  });

  it('does not join a group through a site that only receives', () => {
    const station = { powerDbm: null };
    const monitor = createNamedSite('Monitor', SUMMIT, { station });

    const { targets } = createQuery([[mesa, monitor], [valley]]);

    expect(listIds(targets)).toEqual(['Mesa', 'Valley']);
  });

  it("places the transmitter's radio", () => {
    expect(createQuery([[mesa], [valley]], 'Valley').radioSiteId).toBe(
      'Valley'
    );
  });

  it('places a radio of the split frequency when the transmitter is on another', () => {
    const propagation = { freqMHz: 146 };
    const repeater = createNamedSite('Repeater', SUMMIT, { propagation });

    const query = createQuery([[repeater], [mesa], [valley]], 'Repeater');

    expect(query).toMatchObject({
      radioSiteId: 'Mesa',
      targets: [{ id: 'Mesa' }, { id: 'Valley' }],
    });
  });
});

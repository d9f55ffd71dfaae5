import * as fc from 'fast-check';

import { abbreviateNames } from '@/features/network/domain/column-labels';
import {
  MAX_DRAWN_LINK_COUNT,
  selectDrawnLinks,
} from '@/features/network/domain/drawn-links';
import { analyzeTopology } from '@/features/network/domain/topology';

/** One node for each letter of `ids`; a lower-case one only receives. Each edge is two letters. */
function analyzeGraph(ids, edges) {
  const nodes = [...ids].map((siteId) => ({
    siteId,
    station: { powerDbm: siteId === siteId.toUpperCase() ? 30 : null },
  }));
  const links = edges.map((edge) => ({
    indices: [...edge].map((siteId) => ids.indexOf(siteId)),
  }));
  return analyzeTopology(nodes, links);
}

describe('analyzeTopology', () => {
  it('lists the groups, largest first', () => {
    const { groups } = analyzeGraph('ABCDEF', ['BC', 'DE', 'EF']);

    expect(groups).toEqual([['D', 'E', 'F'], ['B', 'C'], ['A']]);
  });

  it('names the sites without a link', () => {
    expect(analyzeGraph('ABCd', ['AB']).isolatedSiteIds).toEqual(['C', 'd']);
  });

  it('names the middle of a chain as critical', () => {
    expect(analyzeGraph('ABC', ['AB', 'BC']).criticalSiteIds).toEqual(['B']);
  });

  it('finds no critical site in a ring', () => {
    const topology = analyzeGraph('ABCD', ['AB', 'BC', 'CD', 'AD']);

    expect(topology.criticalSiteIds).toEqual([]);
  });

  it('does not relay through a receive-only site', () => {
    expect(analyzeGraph('AbC', ['Ab', 'bC']).groups).toHaveLength(2);
  });

  it('names the only source of a receive-only site as critical', () => {
    expect(analyzeGraph('ABc', ['AB', 'Bc']).criticalSiteIds).toEqual(['B']);
  });

  it('names exactly the sites whose removal adds a group', () => {
    const ids = 'ABCDEFG';
    const allEdges = [...ids].flatMap((id, index) =>
      [...ids.slice(index + 1)].map((otherId) => id + otherId)
    );
    fc.assert(
      fc.property(fc.subarray(allEdges, { maxLength: 10 }), (edges) => {
        const { groups, criticalSiteIds } = analyzeGraph(ids, edges);
        const expectedIds = [...ids].filter(
          (id) =>
            analyzeGraph(
              ids.replace(id, ''),
              edges.filter((edge) => !edge.includes(id))
            ).groups.length > groups.length
        );
        expect(criticalSiteIds).toEqual(expectedIds);
      }),
      { seed: 1 }
    );
  });
});

describe('selectDrawnLinks', () => {
  it('keeps the weak link that alone joins a site to a dense network', () => {
    const denseLinks = Array.from({ length: 40 }).flatMap((_, index) =>
      Array.from({ length: index }, (__, otherIndex) => ({
        indices: [otherIndex, index],
        marginDb: 30,
      }))
    );
    const weakLink = { indices: [0, 40], marginDb: 1 };

    const links = selectDrawnLinks(41, [...denseLinks, weakLink]);

    expect(links).toHaveLength(MAX_DRAWN_LINK_COUNT);
    expect(links).toContain(weakLink);
  });
});

describe('abbreviateNames', () => {
  it('keeps the start of a name, or its number', () => {
    expect(abbreviateNames(['Mestas', 'La Veta', 'Site 12'])).toEqual([
      'Mes',
      'LaV',
      'S12',
    ]);
  });

  it('gives no labels when two would be equal', () => {
    expect(abbreviateNames(['Ridge north', 'Ridge south'])).toBeNull();
  });
});

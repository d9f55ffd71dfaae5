import { gpx, kml } from '@tmcw/togeojson';
import Papa from 'papaparse';

import {
  buildProjectKml,
  MAX_KML_LINK_COUNT,
} from '@/features/sharing/presentation/project-kml';
import {
  buildLinksCsv,
  buildSitesCsv,
  buildSitesGpx,
} from '@/features/sharing/presentation/project-tables';

import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../../support/project-fixtures';
import { createSites, createSource, parseXml } from './export-fixtures';

const PAIR = [
  createNamedSite('Summit', SUMMIT),
  createNamedSite('Valley', VALLEY),
];

function parseCsv(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function listLinkRows(changes) {
  return parseCsv(buildLinksCsv(createSource({ sites: PAIR, ...changes })));
}

function listKmlFeatures(changes) {
  const source = createSource({ sites: PAIR, ...changes });
  return kml(parseXml(buildProjectKml(source, new Map(), null))).features;
}

describe('the sites’ CSV', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'])(
    'does not write the name %j as a formula',
    (name) => {
      const sites = [createNamedSite(name, SUMMIT)];

      expect(parseCsv(buildSitesCsv(createSource({ sites })))[0].name).toBe(
        `'${name.trim()}`
      );
    }
  );

  it('keeps a negative number a number', () => {
    expect(buildSitesCsv(createSource({ sites: PAIR }))).toContain(
      '"Summit",37.5,-105.2,50,'
    );
  });
});

describe('the links’ CSV', () => {
  it('has a row for each direction', () => {
    const getResult = (from) => ({ rxDbm: from === 'Summit' ? -80 : -112 });

    expect(listLinkRows({ getResult })).toMatchObject([
      {
        from: 'Summit',
        to: 'Valley',
        distance_mi: '6.909',
        true_bearing_deg: '0',
        received_dbm: '-80',
        margin_db: '30',
        verdict: 'closes',
      },
      { from: 'Valley', true_bearing_deg: '180', verdict: 'fails' },
    ]);
  });

  it('has no row from a site that only receives', () => {
    const listener = createNamedSite('Mesa', MESA, {
      station: { powerDbm: null },
    });

    expect(listLinkRows({ sites: [listener, PAIR[0]] })).toMatchObject([
      { from: 'Summit', to: 'Mesa' },
    ]);
  });

  it('does not round a marginal link up to 10 dB', () => {
    expect(
      listLinkRows({ getResult: () => ({ rxDbm: -100.01 }) })[0]
    ).toMatchObject({ margin_db: '9.9', verdict: 'marginal' });
  });

  it('gives the server’s reason for a link without a budget', () => {
    const getResult = () => ({ cause: 'other', message: 'No terrain.' });

    expect(listLinkRows({ getResult })[0]).toMatchObject({
      margin_db: '',
      notes: 'No terrain.',
    });
  });

  it('leaves out a link whose budget is stale', () => {
    const source = createSource({ sites: PAIR });
    source.network.nodes[0].transmitKey = 'edited';

    expect(parseCsv(buildLinksCsv(source))).toEqual([]);
  });
});

it('writes GPX that another reader takes as waypoints', () => {
  const sites = [createNamedSite('<b>&', SUMMIT)];

  expect(
    gpx(parseXml(buildSitesGpx(createSource({ sites })))).features
  ).toMatchObject([
    { properties: { name: '<b>&' }, geometry: { coordinates: [-105.2, 37.5] } },
  ]);
});

describe('the KML', () => {
  it.each([
    ['AGL', 'relativeToGround'],
    ['AMSL', 'absolute'],
  ])('puts an %s antenna at its altitude', (heightRef, altitudeMode) => {
    const station = { heightM: 30, heightRef };
    const source = createSource({
      sites: [createNamedSite('Summit', SUMMIT, { station })],
    });

    expect(buildProjectKml(source, new Map(), null)).toContain(
      `${altitudeMode}</altitudeMode><coordinates>-105.2,37.5,30<`
    );
  });

  it('describes a link in the user’s units', () => {
    const link = listKmlFeatures({ settings: { lengthSystem: 'metric' } })[2];

    expect(
      link.properties.description.replace(/\s/g, ' ').split('<br>')
    ).toEqual([
      'Distance: 11.1 km',
      'Antenna heights: 15.2 m and 15.2 m',
      'Frequency: 450 MHz',
      'Received power: −80.0 dBm, margin +30.0 dB',
      'Talk-back: −80.0 dBm, margin +30.0 dB',
    ]);
  });

  it('keeps names out of descriptions, which viewers render as HTML', () => {
    const sites = [createNamedSite('<img src=x>', SUMMIT), PAIR[1]];

    const descriptions = listKmlFeatures({ sites }).map(
      ({ properties }) => properties.description
    );

    expect(descriptions.join()).not.toContain('img');
  });

  it('hides a link that fails', () => {
    const link = listKmlFeatures({ getResult: () => ({ rxDbm: -130 }) })[2];

    expect(link.properties).toMatchObject({
      name: 'Summit to Valley: LINK FAILS',
      visibility: false,
    });
  });

  it('says when it holds only the strongest links', () => {
    const sites = createSites(64);

    const text = buildProjectKml(createSource({ sites }), new Map(), null);

    expect(text).toContain('The strongest 2,000 of 2,016 links');
    expect(text.match(/LINK CLOSES/g)).toHaveLength(MAX_KML_LINK_COUNT);
  });
});

import { gpx, kml } from '@tmcw/togeojson';
import Papa from 'papaparse';

import { createTimeSlicer } from '@/core/helpers/time-slicer';
import { buildProjectKml } from '@/features/sharing/presentation/project-kml';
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

async function listLinkRows(changes) {
  return parseCsv(
    await buildLinksCsv(
      createSource({ sites: PAIR, ...changes }),
      createTimeSlicer()
    )
  );
}

async function listKmlFeatures(changes) {
  const source = createSource({ sites: PAIR, ...changes });
  return kml(
    parseXml(await buildProjectKml(source, new Map(), null, createTimeSlicer()))
  ).features;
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
  it('has a row for each direction', async () => {
    const getResult = (from) => ({ rxDbm: from === 'Summit' ? -80 : -112 });

    expect(await listLinkRows({ getResult })).toMatchObject([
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

  it('has no row from a site that only receives', async () => {
    const listener = createNamedSite('Mesa', MESA, {
      station: { powerDbm: null },
    });

    expect(await listLinkRows({ sites: [listener, PAIR[0]] })).toMatchObject([
      { from: 'Summit', to: 'Mesa' },
    ]);
  });

  it('does not round a marginal link up to 10 dB', async () => {
    expect(
      (await listLinkRows({ getResult: () => ({ rxDbm: -100.01 }) }))[0]
    ).toMatchObject({ margin_db: '9.9', verdict: 'marginal' });
  });

  it('gives the server’s reason for a link without a budget', async () => {
    const getResult = () => ({ cause: 'other', message: 'No terrain.' });

    expect((await listLinkRows({ getResult }))[0]).toMatchObject({
      margin_db: '',
      notes: 'No terrain.',
    });
  });

  it('leaves out a link whose budget is stale', async () => {
    const source = createSource({ sites: PAIR });
    source.network.nodes[0].transmitKey = 'edited';

    expect(parseCsv(await buildLinksCsv(source, createTimeSlicer()))).toEqual(
      []
    );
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
  ])('puts an %s antenna at its altitude', async (heightRef, altitudeMode) => {
    const station = { heightM: 30, heightRef };
    const source = createSource({
      sites: [createNamedSite('Summit', SUMMIT, { station })],
    });

    expect(
      await buildProjectKml(source, new Map(), null, createTimeSlicer())
    ).toContain(`${altitudeMode}</altitudeMode><coordinates>-105.2,37.5,30<`);
  });

  it('describes a link in the user’s units', async () => {
    const link = (
      await listKmlFeatures({ settings: { lengthSystem: 'metric' } })
    )[2];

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

  it('keeps names out of descriptions, which viewers render as HTML', async () => {
    const sites = [createNamedSite('<img src=x>', SUMMIT), PAIR[1]];

    const descriptions = (await listKmlFeatures({ sites })).map(
      ({ properties }) => properties.description
    );

    expect(descriptions.join()).not.toContain('img');
  });

  it('hides a link that fails', async () => {
    const link = (
      await listKmlFeatures({ getResult: () => ({ rxDbm: -130 }) })
    )[2];

    expect(link.properties).toMatchObject({
      name: 'Summit to Valley: LINK FAILS',
      visibility: false,
    });
  });

  it('holds every link of a large project', async () => {
    const source = createSource({ sites: createSites(70) });

    const text = await buildProjectKml(
      source,
      new Map(),
      null,
      createTimeSlicer()
    );

    expect(text.match(/LINK CLOSES/g)).toHaveLength((70 * 69) / 2);
  });
});

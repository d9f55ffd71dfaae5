import { LIMITS } from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { openDocument } from '@/core/storage/stored-document';
import { convertPower } from '@/core/units/power';
import { SETTINGS_FORMAT } from '@/features/app-settings/data/settings-format';
import { WORKSPACE_FORMAT } from '@/features/project/data/workspace-format';
import { createSitePlan } from '@/features/project/domain/plan';
import { buildCoverageRequest } from '@/features/project/domain/plan-request';
import {
  findActiveSite,
  getActiveSetup,
} from '@/features/project/domain/project';
import { getSiteParameters } from '@/features/project/domain/site-parameters';

import VERSION_1 from '../../fixtures/preferences-v1.json';
import VERSION_2 from '../../fixtures/preferences-v2.json';
import VERSION_2_REQUESTS from '../../fixtures/preferences-v2-requests.json';
import { createFakeStorage } from '../../support/fake-storage';
import { FOOT_M, MILE_M, SERVER } from '../../support/project-fixtures';

const PLAIN_SERVER = { ...SERVER, capabilities: [] };

function openStored(stored, format = WORKSPACE_FORMAT) {
  const storage = createFakeStorage({ preferences: JSON.stringify(stored) });
  return openDocument(storage, format).initialValue;
}

const openProject = (stored) => openStored(stored).projects[0];
const findNamedSite = (project, name) =>
  project.sites.find((site) => site.name === name);

/** The inverse of the migration: a setup's values in the fields and units of version 2. */
function convertToVersion2(project, setup, settings) {
  const { station, rangeM, propagation, mobile } = getSiteParameters(
    project,
    setup
  );
  const {
    freqMHz,
    model,
    polarization,
    groundType,
    clutter,
    areaType,
    rainRateMmH,
  } = propagation;
  const powerUnit = station.powerUnit ?? settings.powerUnit;
  return {
    transmitter: {
      heightFt: expect.closeTo(station.heightM / FOOT_M, 9),
      heightRef: station.heightRef,
      freqMHz,
      power: convertPower(station.powerDbm, 'dBm', powerUnit),
      powerUnit,
      txGainDbi: station.gainDbi,
      txCableLossDb: station.cableLossDb,
      rangeMi: expect.closeTo(rangeM / MILE_M, 9),
    },
    receiver: {
      altitudeFt: expect.closeTo(mobile.heightM / FOOT_M, 9),
      altitudeRef: mobile.heightRef,
      rxGainDbi: mobile.gainDbi,
      rxCableLossDb: mobile.cableLossDb,
      sensitivityDbm: mobile.sensitivityDbm,
    },
    model: { model, polarization, groundType, clutter, areaType, rainRateMmH },
  };
}

describe.each([
  [1, VERSION_1],
  [2, VERSION_2],
])('version %d', (_version, stored) => {
  it('keeps every setting', () => {
    expect(openStored(stored, SETTINGS_FORMAT)).toMatchObject(stored.settings);
  });

  it('keeps the transmitter and its values', () => {
    const project = openProject(stored);
    const { transmitter, receiver, model } = stored.radio;

    expect(findActiveSite(project).position).toEqual(
      stored.transmitterPosition
    );
    expect({
      transmitter: { txCableLossDb: 0, ...transmitter },
      receiver: { rxCableLossDb: 0, ...receiver },
      model,
    }).toEqual(
      convertToVersion2(project, getActiveSetup(project), stored.settings)
    );
  });

  it('is unchanged by a save and a relaunch', () => {
    const storage = createFakeStorage({ preferences: JSON.stringify(stored) });
    const { initialValue, saveValue } = openDocument(storage, WORKSPACE_FORMAT);

    saveValue(initialValue);

    expect(openDocument(storage, WORKSPACE_FORMAT).initialValue).toEqual(
      initialValue
    );
  });
});

describe.each(VERSION_2.sites)(
  'the saved site $name',
  ({ name, position, radio }) => {
    const project = openProject(VERSION_2);
    const site = findNamedSite(project, name);

    it('keeps every value', () => {
      expect(site.position).toEqual(position);
      expect(radio).toEqual(
        convertToVersion2(project, site, VERSION_2.settings)
      );
    });

    it('sends the request that version 2 sent', () => {
      expect(
        buildCoverageRequest(createSitePlan(project, site, PLAIN_SERVER))
      ).toEqual(VERSION_2_REQUESTS.sites[name]);
    });

    it('adds only mixed surroundings where the server supports them', () => {
      const { transmitter, receiver, model } = VERSION_2_REQUESTS.sites[name];

      expect(
        buildCoverageRequest(createSitePlan(project, site, SERVER))
      ).toEqual({
        transmitter: { ...transmitter, surroundings: 'mixed' },
        receiver: { ...receiver, surroundings: 'mixed' },
        model,
      });
    });
  }
);

describe('version 2', () => {
  it('sends the same request for the transmitter', () => {
    const project = openProject(VERSION_2);
    const plan = createSitePlan(project, findActiveSite(project), PLAIN_SERVER);

    expect(buildCoverageRequest(plan)).toEqual(VERSION_2_REQUESTS.transmitter);
  });

  it('gives no overrides to a site that has the current settings', () => {
    expect(findNamedSite(openProject(VERSION_2), 'Mestas GMRS')).toMatchObject({
      propagation: null,
      mobile: null,
    });
  });

  it('makes a loaded site the transmitter, without a second pin', () => {
    const { name, position, radio } = VERSION_2.sites[1];

    const project = openProject({
      ...VERSION_2,
      transmitterPosition: position,
      radio,
    });

    expect(findActiveSite(project).name).toBe(name);
    expect(project.sites).toHaveLength(VERSION_2.sites.length);
  });

  it('keeps the radio values of a cleared map', () => {
    const project = openProject({ ...VERSION_2, transmitterPosition: null });

    expect(VERSION_2.radio).toEqual(
      convertToVersion2(project, getActiveSetup(project), VERSION_2.settings)
    );
  });

  it.each([
    { heightFt: 0, rangeMi: 0.1, power: -150, powerUnit: 'dBm' },
    { heightFt: 100_000, rangeMi: 200, power: 1e-18, powerUnit: 'W' },
    {
      txCableLossDb: 60,
      power: 10 ** (LIMITS.powerDbm.max / 10 - 3),
      powerUnit: 'W',
    },
    { power: LIMITS.powerDbm.max - 30, powerUnit: 'dBW' },
  ])('keeps values at their limits: %j', (changes) => {
    const transmitter = { ...VERSION_2.radio.transmitter, ...changes };
    const radio = { ...VERSION_2.radio, transmitter };

    const project = openProject({ ...VERSION_2, radio });

    expect(radio).toEqual(
      convertToVersion2(project, getActiveSetup(project), VERSION_2.settings)
    );
  });

  it('continues in further projects beyond 200 sites', () => {
    const sites = Array.from({ length: 450 }, (_, index) => ({
      ...VERSION_2.sites[0],
      name: `Node ${index}`,
    }));

    const { projects } = openStored({
      ...VERSION_2,
      transmitterPosition: null,
      sites,
    });

    expect(projects.map((project) => project.sites.length)).toEqual([
      200, 200, 50,
    ]);
  });
});

describe('damage in version 2', () => {
  const [site] = VERSION_2.sites;

  function openDamagedTransmitter(changes) {
    const transmitter = { ...VERSION_2.radio.transmitter, ...changes };
    return findActiveSite(
      openProject({ ...VERSION_2, radio: { ...VERSION_2.radio, transmitter } })
    );
  }

  it.each([-1, 100_001, '80', null])(
    'resets only the height %j',
    (heightFt) => {
      expect(openDamagedTransmitter({ heightFt }).station).toMatchObject({
        heightM: 15.24,
        gainDbi: 5,
      });
    }
  );

  it('resets the power together with its damaged unit', () => {
    expect(openDamagedTransmitter({ powerUnit: 'hp' }).station).toMatchObject({
      powerDbm: expect.closeTo(36.9897, 4),
      powerUnit: null,
    });
  });

  it('drops only the site that has no position', () => {
    const { sites } = openProject({
      version: 2,
      sites: [{ name: 'Lost' }, site],
    });

    expect(sites.map(({ name }) => name)).toEqual([site.name]);
  });

  it('names a site without a name after its position', () => {
    const position = { lat: 37.5, lon: -105.2 };

    expect(
      openProject({ version: 2, sites: [{ position }] }).sites[0].name
    ).toBe('37.5, −105.2');
  });

  it('never loses an intact site, whatever the other fields hold', () => {
    const json = fc.jsonValue({ maxDepth: 2 });
    const fields = fc.record({
      transmitterPosition: json,
      radio: fc.record({ transmitter: json, receiver: json, model: json }),
      settings: json,
    });
    fc.assert(
      fc.property(fields, (damagedFields) => {
        const project = openProject({
          version: 2,
          ...damagedFields,
          sites: [site],
        });
        const plan = createSitePlan(project, project.sites[0], PLAIN_SERVER);
        expect(buildCoverageRequest(plan)).toEqual(
          VERSION_2_REQUESTS.sites[site.name]
        );
      }),
      { seed: 450 }
    );
  });
});

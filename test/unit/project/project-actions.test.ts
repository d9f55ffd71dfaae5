import {
  findActiveSite,
  findSite,
  getActiveSetup,
} from '@/features/project/domain/project';
import {
  activateSite,
  clearTransmitter,
  moveSite,
  placeTransmitter,
  removeSite,
} from '@/features/project/domain/project-actions';
import {
  getSiteParameters,
  setSiteParameters,
} from '@/features/project/domain/site-parameters';

import {
  createNamedSite,
  createTestProject,
  MESA,
  SUMMIT,
  VALLEY,
} from '../../support/project-fixtures';

const MESA_SITE = createNamedSite('Mesa', MESA);

describe('placeTransmitter', () => {
  it('moves an unnamed transmitter', () => {
    const project = placeTransmitter(VALLEY)(createTestProject());

    expect(project.sites).toMatchObject([
      { id: 'transmitter', position: VALLEY },
    ]);
  });

  it('leaves a named transmitter in place, and copies its values', () => {
    const station = { heightM: 30 };
    const project = placeTransmitter(VALLEY)(
      createTestProject({ transmitterName: 'Summit', transmitter: station })
    );

    expect(findSite(project, 'transmitter').position).toEqual(SUMMIT);
    expect(findActiveSite(project)).toMatchObject({
      name: null,
      position: VALLEY,
      station,
    });
  });

  it('keeps at most one unnamed site', () => {
    const project = activateSite('Mesa')(
      createTestProject({ sites: [MESA_SITE] })
    );

    const { sites } = placeTransmitter(VALLEY)(project);

    expect(sites.map(({ name }) => name)).toEqual(['Mesa', null]);
  });
});

describe('clearTransmitter', () => {
  it('removes an unnamed transmitter', () => {
    const project = createTestProject({ sites: [MESA_SITE] });

    expect(clearTransmitter()(project).sites).toEqual([MESA_SITE]);
  });

  it('keeps a named transmitter as an ordinary site', () => {
    const project = createTestProject({ transmitterName: 'Summit' });

    expect(clearTransmitter()(project)).toMatchObject({
      sites: project.sites,
      activeSiteId: null,
    });
  });

  it('keeps the values for the next transmitter', () => {
    const site = createNamedSite('Mesa', MESA, { station: { heightM: 30 } });
    const project = activateSite('Mesa')(createTestProject({ sites: [site] }));

    expect(getActiveSetup(clearTransmitter()(project)).station).toEqual(
      site.station
    );
  });
});

describe('setSiteParameters', () => {
  function setFrequency(project, freqMHz) {
    const parameters = getSiteParameters(project, getActiveSetup(project));
    return setSiteParameters(project.activeSiteId, {
      ...parameters,
      propagation: { ...parameters.propagation, freqMHz },
    })(project);
  }

  it('sets the frequency of the project', () => {
    const project = setFrequency(createTestProject(), 915);

    expect(project.propagation.freqMHz).toBe(915);
    expect(findActiveSite(project).propagation).toBeNull();
  });

  it('sets only the override of a site that has one', () => {
    const site = createNamedSite('Mesa', MESA, {
      propagation: { freqMHz: 146 },
    });

    const project = setFrequency(
      activateSite('Mesa')(createTestProject({ sites: [site] })),
      915
    );

    expect(project.propagation.freqMHz).toBe(450);
    expect(findActiveSite(project).propagation.freqMHz).toBe(915);
  });
});

it('does not make a site without a power the transmitter', () => {
  const site = createNamedSite('Mesa', MESA, { station: { powerDbm: null } });
  const project = createTestProject({ sites: [site] });

  expect(activateSite('Mesa')(project)).toBe(project);
});

it('leaves no transmitter when the active site is removed', () => {
  expect(
    removeSite('transmitter')(createTestProject()).activeSiteId
  ).toBeNull();
});

it.each([
  ['moveSite', moveSite('deleted', VALLEY)],
  ['removeSite', removeSite('deleted')],
  ['activateSite', activateSite('deleted')],
])('%s ignores a site that no longer exists', (_name, action) => {
  const project = createTestProject();

  expect(action(project)).toBe(project);
});

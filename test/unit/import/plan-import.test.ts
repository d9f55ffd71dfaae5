import { translateMessage } from '@/core/i18n/translate';
import {
  addImportedItems,
  createImportedProjects,
  skipUnusableRoutes,
} from '@/features/import/domain/plan-import';

import {
  createNamedSite,
  createTestProject,
  FOOT_M,
  MESA,
  SUMMIT,
} from '../../support/project-fixtures';

const createItem = (name) => ({ name, position: MESA, height: null });

function addItems(project, names) {
  const items = { sites: names.map(createItem), routes: [] };
  const { sites } = addImportedItems(items, project, null)(project);
  return sites.slice(project.sites.length);
}

it('numbers a name that the project or the file already has', () => {
  const project = createTestProject({ sites: [createNamedSite('Mesa', MESA)] });

  const sites = addItems(project, ['mesa', 'Mesa']);

  expect(sites.map(({ name }) => name)).toEqual(['mesa 2', 'Mesa 3']);
});

it('keeps long names distinct within 60 characters', () => {
  const sites = addItems(createTestProject(), ['a'.repeat(70), 'a'.repeat(80)]);

  expect(sites.map(({ name }) => name)).toEqual([
    'a'.repeat(60),
    `${'a'.repeat(58)} 2`,
  ]);
});

it("does not give a site the transmitter's height above sea level", () => {
  const project = createTestProject({
    transmitter: { heightM: 3500, heightRef: 'AMSL' },
  });

  const [site] = addItems(project, ['Mesa']);

  expect(site.station).toMatchObject({
    heightM: 50 * FOOT_M,
    heightRef: 'AGL',
  });
});

it('divides more than 200 sites among new projects', () => {
  const sites = Array.from({ length: 401 }, (_, index) =>
    createItem(`${index}`)
  );

  const projects = createImportedProjects(
    'Mesh',
    { sites, routes: [] },
    createTestProject(),
    null
  );

  expect(projects.map((project) => project.sites.length)).toEqual([
    200, 200, 1,
  ]);
});

it('skips a route of more than 500 mi, with its length', () => {
  // 10° of latitude is 1,112 km, or 691 mi.
  const segments = [[SUMMIT, { ...SUMMIT, lat: SUMMIT.lat + 10 }]];
  const result = {
    sites: [],
    routes: [{ name: 'North', segments }],
    skipped: [],
    questions: [],
  };

  const { routes, skipped } = skipUnusableRoutes(result, 'imperial');

  expect(routes).toEqual([]);
  expect(translateMessage(skipped[0].cause)).toMatch(/691\smi/);
});

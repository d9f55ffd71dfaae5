import { LIMITS } from '@ridgelink/protocol';
import * as fc from 'fast-check';

import { createTimeSlicer } from '@/core/helpers/time-slicer';
import {
  createNumberFormat,
  setNumberFormat,
} from '@/core/units/number-format';
import { readContent } from '@/features/import/data/read-content';
import { normalizePosition } from '@/features/project/domain/normalize-position';
import { buildProjectKml } from '@/features/sharing/presentation/project-kml';
import {
  buildSitesCsv,
  buildSitesGpx,
} from '@/features/sharing/presentation/project-tables';

import {
  createNamedSite,
  MESA,
  SUMMIT,
  VALLEY,
} from '../../support/project-fixtures';
import { createOpenLink, createSource } from './export-fixtures';

const SEED = { seed: 16, numRuns: 150 };
const NAME_PARTS = [
  ...'=+-@\'",;|<>&\\ aé東📡',
  '=1+1',
  '<b>',
  '&amp;',
  ']]>',
  ', "',
  'lat',
  '37.5',
  'Mestas',
];

const arbitraryName = fc
  .array(fc.constantFrom(...NAME_PARTS), { minLength: 1, maxLength: 8 })
  .map((parts) => parts.join('').replace(/ +/g, ' ').trim())
  .filter((name) => name !== '');
const generateNumber = ({ min, max }) =>
  fc.oneof(
    fc.integer({ min, max }),
    fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6)
  );
const arbitrarySite = fc
  .tuple(
    arbitraryName,
    fc.record({
      lat: generateNumber(LIMITS.lat),
      lon: generateNumber({ min: -179, max: 179 }),
    }),
    fc.record({
      heightM: generateNumber({ min: 1, max: LIMITS.heightM.max }),
      heightRef: fc.constantFrom('AGL', 'AMSL'),
      powerDbm: fc.constantFrom(null, -10, 37),
    }),
    fc.boolean()
  )
  .map(([name, position, station, isVisible]) =>
    createNamedSite(name, normalizePosition(position), { station, isVisible })
  );
const arbitrarySites = fc.uniqueArray(arbitrarySite, {
  minLength: 1,
  maxLength: 5,
  selector: ({ name }) => name,
});

const buildKml = (source) =>
  buildProjectKml(source, new Map(), createOpenLink(), createTimeSlicer());

async function readFile(content) {
  const result = await readContent(new TextEncoder().encode(content));
  return result._unsafeUnwrap().result;
}

afterEach(() => setNumberFormat(createNumberFormat('.', ',')));

it.each([
  ['CSV', buildSitesCsv],
  ['GPX', buildSitesGpx],
  ['KML', buildKml],
])('imports the sites of its %s unchanged, in any locale', (_, buildFile) =>
  fc.assert(
    fc.asyncProperty(
      arbitrarySites,
      fc.constantFrom('imperial', 'metric'),
      fc.constantFrom(['.', ','], [',', '.']),
      async (sites, lengthSystem, separators) => {
        setNumberFormat(createNumberFormat(...separators));

        const result = await readFile(
          await buildFile(createSource({ sites, settings: { lengthSystem } }))
        );

        expect(result).toEqual({
          sites: sites.map(({ name, position, station }) => ({
            name,
            position,
            height: {
              heightM: expect.closeTo(station.heightM, 1),
              reference: station.heightRef,
            },
          })),
          routes: [],
          skipped: [],
          questions: [],
        });
      }
    ),
    SEED
  )
);

it('imports a route of its KML with both segments', async () => {
  const route = {
    name: '<b>& Highway 12',
    segments: [
      [SUMMIT, VALLEY],
      [MESA, SUMMIT],
    ],
  };

  const result = await readFile(
    await buildKml(createSource({ sites: [], routes: [route] }))
  );

  expect(result.routes).toMatchObject([route]);
});

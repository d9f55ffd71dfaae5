import { createTimeSlicer } from '@/core/helpers/time-slicer';
import { createLinkResult } from '@/features/link/domain/link-result';
import {
  createLinkInput,
  resolveLink,
} from '@/features/link/domain/link-selection';
import { createFileName } from '@/features/sharing/domain/file-name';
import { createLinkReport } from '@/features/sharing/presentation/link-report';
import { buildLinkText } from '@/features/sharing/presentation/link-text';
import { buildLinkPdf } from '@/features/sharing/presentation/pdf/link-pdf';
import { buildProjectPdf } from '@/features/sharing/presentation/pdf/project-pdf';
import { buildProjectKml } from '@/features/sharing/presentation/project-kml';
import {
  buildLinksCsv,
  buildSitesCsv,
  buildSitesGpx,
} from '@/features/sharing/presentation/project-tables';

import { createSampleExport, SAMPLE_SERVER } from '../../bench/export-samples';

const NAMES = [
  'Mestas [2]',
  '<b>&"]]>',
  '=1+1',
  'Cafe\u0301 東京 📡',
  'lone \ud83d\u0000',
  'Ж'.repeat(100),
];
const TIME = new Date('2027-01-11T12:00:00Z');
const DATE = '11 Jan 2027';

export async function runCases() {
  const slicer = createTimeSlicer();
  const source = createSampleExport(NAMES);
  const { project, settings } = source;
  const link = resolveLink(project, {
    type: 'sites',
    siteIds: [project.sites[1]!.id, project.sites[3]!.id],
    isReversed: false,
  })!;
  const result = createLinkResult(
    createLinkInput(project, link, SAMPLE_SERVER)!,
    {
      rxDbm: -101.25,
      pathClass: 'terrain',
      losses: [{ name: 'Free-space loss', db: 144.2 }],
      profile: [
        { dM: 0, terrainM: 2000, losM: 2015 },
        { dM: 4000, terrainM: 2100, losM: 2053 },
        { dM: 10_000, terrainM: 2100, losM: 2115 },
      ],
    }
  );
  const openLink = { link, result, talkBack: null };
  // This build of Hermes has no `Intl`, so its dates read differently from the phone's.
  const report = { ...createLinkReport(openLink, settings, TIME), date: DATE };
  return {
    fileNames: NAMES.map((name) => createFileName(name, 'kml')),
    sitesCsv: buildSitesCsv(source),
    linksCsv: await buildLinksCsv(source, slicer),
    gpx: buildSitesGpx(source),
    kml: await buildProjectKml(source, new Map(), openLink, slicer),
    text: buildLinkText(report),
    linkPdf: (await buildLinkPdf(report, project.name, slicer)).html,
    projectPdf: (await buildProjectPdf(source, DATE, slicer)).html,
  };
}

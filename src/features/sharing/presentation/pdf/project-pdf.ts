import { classifyMargin, computeBearingDeg } from '@ridgelink/protocol';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { t } from '@/core/i18n/translate';
import type { PrintDocument } from '@/core/services/printer';
import { print } from '@/core/theme/print';
import { formatNumber, formatPosition } from '@/core/units/format-number';
import {
  formatAntennaHeight,
  formatDistance,
  type LengthSystem,
} from '@/core/units/length';
import { VERDICT_STYLES } from '@/features/link/presentation/verdict-style';
import {
  describeWorkingLinks,
  formatLinkCount,
} from '@/features/network/presentation/network-texts';
import { describeAntenna } from '@/features/parameters/presentation/antenna-texts';
import { getPropagation } from '@/features/project/domain/project';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';
import {
  formatSiteCount,
  getProjectLabel,
} from '@/features/project/presentation/project-texts';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import {
  type LinkDirection,
  selectLinksPerSite,
  type SiteLink,
} from '../../domain/site-links';
import {
  formatFigure,
  formatFrequency,
  formatMargin,
  formatPower,
} from '../export-texts';
import {
  countPendingLinks,
  listExportedLinks,
  type ProjectExport,
} from '../project-export';
import {
  CAPTION,
  type Cell,
  createHeading,
  createParagraph,
  createRow,
  createTitle,
  joinCells,
  listWarningBlocks,
  stackBlocks,
} from './blocks';
import { createNetworkDrawing } from './network-drawing';
import { createDocument, layOutSections, type Table } from './pages';

/** Every link of 50 sites, on about 25 pages. The 19,900 of a full project would take 400. */
const MAX_PDF_LINK_COUNT = 1225;
/** Keeps the warnings, which do not break across pages, within one. */
const MAX_WARNING_COUNT = 12;

interface Column {
  readonly title: string;
  readonly weight: number;
  readonly anchor?: 'end';
}

/** The project has a site. `date` is shown as it is. */
export async function buildProjectPdf(
  source: ProjectExport,
  date: string,
  slicer: TimeSlicer
): Promise<PrintDocument> {
  const { project, network, settings } = source;
  const paper = print.paperSizes[settings.lengthSystem];
  const title = getProjectLabel(project);
  const links = await listExportedLinks(source, slicer);
  const subtitle = [
    formatSiteCount(project.sites.length),
    network && describeWorkingLinks(network.summary),
  ];
  const notes = [
    ...(links.length > 0 ? [t('reportLinksNote')] : []),
    t('estimatesNote'),
  ];
  const listSections = async (width: number) => [
    stackBlocks([
      createTitle(t('reportProjectKind'), date, title, width),
      createParagraph(subtitle.filter(Boolean).join(' · '), width, {
        color: 'textSecondary',
      }),
    ]),
    createNetworkDrawing(source, width),
    ...listWarningBlocks(
      t('reportWarnings'),
      listWarnings(source, links.length),
      width
    ),
    await createSiteTable(source, width, slicer),
    ...(links.length > 0
      ? [await createLinkTable(links, settings.lengthSystem, width, slicer)]
      : []),
    createParagraph(notes.join(' '), width, CAPTION),
  ];
  const pages = await layOutSections(listSections, paper);
  return createDocument(title, pages, paper, slicer);
}

function listWarnings({ network }: ProjectExport, linkCount: number): string[] {
  if (!network) return [];
  const { nodes, summary } = network;
  const pendingCount = countPendingLinks(network);
  const warnings = [
    pendingCount > 0
      ? t('reportLinksLeftOut', { links: formatLinkCount(pendingCount) })
      : null,
    linkCount > MAX_PDF_LINK_COUNT
      ? t('reportLinksCut', {
          count: formatNumber(MAX_PDF_LINK_COUNT, 0),
          total: formatNumber(linkCount, 0),
        })
      : null,
    summary.refusalMessage,
    ...nodes.flatMap(({ plan }) =>
      plan && linkCount > 0 ? listResultWarnings({ plan, warnings: [] }) : []
    ),
    ...summary.warnings,
  ].filter((warning) => warning !== null);
  const distinctWarnings = [...new Set(warnings)];
  const excessCount = distinctWarnings.length - MAX_WARNING_COUNT;
  return excessCount > 0
    ? [
        ...distinctWarnings.slice(0, MAX_WARNING_COUNT),
        t('reportMoreWarnings', { count: excessCount }),
      ]
    : distinctWarnings;
}

async function createTable(
  title: string,
  columns: readonly Column[],
  rows: readonly (readonly Cell[])[],
  width: number,
  slicer: TimeSlicer
): Promise<Table> {
  const weights = columns.map(({ weight }) => weight);
  const alignCells = (cells: readonly Cell[]) =>
    cells.map((cell, index) => ({ ...cell, anchor: columns[index]!.anchor }));
  const titles = columns.map((column) => ({ ...CAPTION, text: column.title }));
  return {
    header: stackBlocks([
      createHeading(title, width),
      joinCells(alignCells(titles), width, weights),
    ]),
    rows: await slicer.map(rows, (cells) =>
      createRow(alignCells(cells), width, weights)
    ),
  };
}

function createSiteTable(
  { project, settings }: ProjectExport,
  width: number,
  slicer: TimeSlicer
): Promise<Table> {
  const columns: Column[] = [
    { title: t('reportSite'), weight: 13 },
    { title: t('position'), weight: 10.5 },
    { title: t('field.heightM'), weight: 5.5 },
    { title: t('field.freqMHz'), weight: 6 },
    { title: t('field.powerDbm'), weight: 5.5 },
    { title: t('reportAntenna'), weight: 9 },
    { title: t('field.model'), weight: 4.5, anchor: 'end' },
  ];
  const rows = project.sites.map((site): Cell[] => {
    const { station } = site;
    const { freqMHz, model } = getPropagation(project, site);
    const name = getSiteLabel(site);
    const texts = [
      formatPosition(site.position),
      formatAntennaHeight(station, settings.lengthSystem),
      formatFrequency(freqMHz),
      formatPower(station, settings.powerUnit),
      `${describeAntenna(station.antenna)} · ${formatFigure(station.gainDbi, 'dBi')}`,
      t(`modelShort.${model}`),
    ];
    return [
      {
        text: site.isVisible ? name : t('reportHiddenSite', { name }),
        variant: 'strong',
      },
      ...texts.map((text) => ({ text })),
    ];
  });
  return createTable(t('reportSites'), columns, rows, width, slicer);
}

function createMarginCell(direction: LinkDirection | null): Cell {
  return {
    text: direction?.levels ? formatMargin(direction.levels.marginDb) : '–',
  };
}

function createVerdictCell({ marginDb }: SiteLink): Cell {
  if (marginDb === null)
    return { text: t('reportNoBudget'), color: 'textSecondary' };
  const verdict = classifyMargin(marginDb);
  return {
    text: t(`reportVerdict.${verdict}`),
    variant: 'strong',
    color: VERDICT_STYLES[verdict].text,
  };
}

async function createLinkTable(
  links: readonly SiteLink[],
  system: LengthSystem,
  width: number,
  slicer: TimeSlicer
): Promise<Table> {
  const columns: Column[] = [
    { title: t('reportFrom'), weight: 12 },
    { title: t('reportTo'), weight: 12 },
    { title: t('distance'), weight: 4.5, anchor: 'end' },
    { title: t('bearing'), weight: 5, anchor: 'end' },
    { title: t('margin'), weight: 5, anchor: 'end' },
    { title: t('talkBack'), weight: 5, anchor: 'end' },
    { title: t('reportVerdict'), weight: 5, anchor: 'end' },
  ];
  const rows = await slicer.map(
    selectLinksPerSite(links, MAX_PDF_LINK_COUNT),
    (link) => {
      const { transmitter, receiver } = link.forward;
      const bearingDeg = computeBearingDeg(
        transmitter.position,
        receiver.position
      );
      return [
        { text: getSiteLabel(transmitter) },
        { text: getSiteLabel(receiver) },
        { text: formatDistance(link.distanceM, system) },
        { text: t('bearingValue', { degrees: Math.round(bearingDeg) % 360 }) },
        createMarginCell(link.forward),
        createMarginCell(link.reverse),
        createVerdictCell(link),
      ];
    }
  );
  return createTable(t('reportLinks'), columns, rows, width, slicer);
}

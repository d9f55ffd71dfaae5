import { classifyMargin } from '@ridgelink/protocol';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { t } from '@/core/i18n/translate';
import { lightPalette } from '@/core/theme/palettes';
import {
  formatAntennaHeight,
  formatDistance,
  type LengthSystem,
} from '@/core/units/length';
import { computeAiming } from '@/features/link/domain/aiming';
import { roundLevels } from '@/features/link/domain/budget-rows';
import type { LinkEnd } from '@/features/link/domain/path-analysis';
import { getEndLabel } from '@/features/link/presentation/link-texts';
import { describeAntenna } from '@/features/parameters/presentation/antenna-texts';
import type { Station } from '@/features/project/domain/parameters';
import { getPropagation, type Site } from '@/features/project/domain/project';
import { computeRouteLengthM } from '@/features/project/domain/route';
import { getProjectLabel } from '@/features/project/presentation/project-texts';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import {
  buildKml,
  type KmlAntenna,
  type KmlFolder,
  type KmlPlacemark,
} from '../domain/kml';
import type { LinkDirection, SiteLink } from '../domain/site-links';
import { listCoverageFolders, type SiteSweeps } from './coverage-folders';
import {
  formatFigure,
  formatFrequency,
  formatLevel,
  formatLine,
  formatMargin,
  formatPower,
} from './export-texts';
import type { OpenLink } from './link-report';
import { listExportedLinks, type ProjectExport } from './project-export';

interface LinkFigures {
  readonly distanceM: number;
  readonly freqMHz: number;
  readonly transmitter: Station;
  readonly receiver: Station;
  readonly levels: LinkDirection['levels'];
  readonly talkBackLevels: LinkDirection['levels'];
}

/** The sites, their current links and sweeps, the routes, and the link that is open. */
export async function buildProjectKml(
  source: ProjectExport,
  sweeps: SiteSweeps,
  openLink: OpenLink | null,
  slicer: TimeSlicer
): Promise<string> {
  const { project, settings } = source;
  const system = settings.lengthSystem;
  const routes = project.routes.map(({ name, segments }): KmlPlacemark => ({
    type: 'route',
    name,
    segments,
    color: lightPalette.accent,
    details: [formatDistance(computeRouteLengthM(segments), system)],
  }));
  const links = await slicer.map(
    await listExportedLinks(source, slicer),
    (link) => createLinkLine(link, system)
  );
  const folders = [
    {
      name: t('reportSites'),
      placemarks: project.sites.map((site) => createSitePin(site, source)),
    },
    { name: t('kmlRoutes'), placemarks: routes },
    ...(openLink ? [createOpenLinkFolder(openLink, system)] : []),
    {
      name: t('reportLinks'),
      placemarks: links.filter(({ isHidden }) => !isHidden),
    },
    ...(await listCoverageFolders(project, sweeps, settings, slicer)),
    {
      name: t('kmlFailingLinks'),
      placemarks: links.filter(({ isHidden }) => isHidden),
    },
  ];
  return buildKml(getProjectLabel(project), folders, slicer);
}

function getAntenna({
  position,
  station,
}: Pick<Site, 'position' | 'station'>): KmlAntenna {
  return { position, height: station };
}

function createSitePin(
  site: Site,
  { project, settings }: ProjectExport
): KmlPlacemark {
  const { station } = site;
  const values = [
    {
      label: t('field.heightM'),
      value: formatAntennaHeight(station, settings.lengthSystem),
    },
    {
      label: t('field.freqMHz'),
      value: formatFrequency(getPropagation(project, site).freqMHz),
    },
    {
      label: t('field.powerDbm'),
      value: formatPower(station, settings.powerUnit),
    },
    { label: t('reportAntenna'), value: describeAntenna(station.antenna) },
    { label: t('field.gainDbi'), value: formatFigure(station.gainDbi, 'dBi') },
  ];
  return {
    type: 'site',
    name: getSiteLabel(site),
    antenna: getAntenna(site),
    color: lightPalette.pin,
    details: values.map(formatLine),
    isHidden: !site.isVisible,
  };
}

function listLinkDetails(figures: LinkFigures, system: LengthSystem): string[] {
  const formatLevels = (label: string, levels: LinkDirection['levels']) =>
    levels &&
    t('kmlLevels', {
      label,
      level: formatLevel(levels.rxDbm),
      margin: formatMargin(levels.marginDb),
    });
  return [
    `${t('distance')}: ${formatDistance(figures.distanceM, system)}`,
    t('kmlHeights', {
      from: formatAntennaHeight(figures.transmitter, system),
      to: formatAntennaHeight(figures.receiver, system),
    }),
    `${t('field.freqMHz')}: ${formatFrequency(figures.freqMHz)}`,
    formatLevels(t('budgetReceived'), figures.levels),
    formatLevels(t('talkBack'), figures.talkBackLevels),
  ].filter((line) => line !== null);
}

/** A link that fails is in the file, but hidden, as it is on the map. */
function createLinkLine(link: SiteLink, system: LengthSystem): KmlPlacemark {
  const { transmitter, receiver, levels } = link.forward;
  const verdict = link.marginDb === null ? null : classifyMargin(link.marginDb);
  const figures = {
    ...link,
    transmitter: transmitter.station,
    receiver: receiver.station,
    levels,
    talkBackLevels: link.reverse?.levels ?? null,
  };
  return {
    type: 'link',
    name: t('kmlLink', {
      from: getSiteLabel(transmitter),
      to: getSiteLabel(receiver),
      verdict: t(verdict ? `verdict.${verdict}` : 'reportNoBudget'),
    }),
    ends: [getAntenna(transmitter), getAntenna(receiver)],
    color: lightPalette[verdict ?? 'textSecondary'],
    details: listLinkDetails(figures, system),
    isHidden: verdict === null || verdict === 'fails',
  };
}

function createOpenLinkFolder(
  { link, result, talkBack }: OpenLink,
  system: LengthSystem
): KmlFolder {
  const color = lightPalette[result.verdict];
  // The profile gives both heights above the ground, however they were entered.
  const getRayEnd = (end: LinkEnd): KmlAntenna => {
    const { position, antennaHeightM } = computeAiming(result, end);
    return { position, height: { heightM: antennaHeightM, heightRef: 'AGL' } };
  };
  const figures = {
    distanceM: result.analysis.distanceM,
    freqMHz: result.plan.propagation.freqMHz,
    transmitter: link.transmitter.station,
    receiver: link.receiver.station,
    levels: roundLevels(result),
    talkBackLevels: talkBack && roundLevels(talkBack),
  };
  const line: KmlPlacemark = {
    type: 'link',
    name: t('kmlLink', {
      from: getEndLabel(link.transmitter),
      to: getEndLabel(link.receiver),
      verdict: t(`verdict.${result.verdict}`),
    }),
    ends: [getRayEnd('transmitter'), getRayEnd('receiver')],
    color,
    details: listLinkDetails(figures, system),
  };
  const mobilePins = [link.transmitter, link.receiver]
    .filter(({ isMobile }) => isMobile)
    .map((end): KmlPlacemark => ({
      type: 'mobile',
      name: getEndLabel(end),
      antenna: getAntenna(end),
      color,
    }));
  return { name: t('kmlOpenLink'), placemarks: [line, ...mobilePins] };
}

import {
  classifyMargin,
  computeBearingDeg,
  roundToDecimals,
} from '@ridgelink/protocol';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { LENGTH_UNITS } from '@/core/units/length';
import { getFixedAzimuthDeg } from '@/features/project/domain/antenna';
import { getPropagation } from '@/features/project/domain/project';
import { getProjectLabel } from '@/features/project/presentation/project-texts';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { buildCsv, type CsvCell, formatCsvRows } from '../domain/csv';
import { buildGpx } from '../domain/gpx';
import type { LinkDirection, SiteLink } from '../domain/site-links';
import { listExportedLinks, type ProjectExport } from './project-export';

// Programs read these files, so titles and numbers are the same in every locale.

export function buildSitesGpx({ project }: ProjectExport): string {
  return buildGpx(
    getProjectLabel(project),
    project.sites.map((site) => ({ ...site, name: getSiteLabel(site) }))
  );
}

export function buildSitesCsv({ project, settings }: ProjectExport): string {
  const heightUnit = LENGTH_UNITS[settings.lengthSystem].short;
  const titles = [
    'name',
    'latitude',
    'longitude',
    `antenna_height_${heightUnit.symbol}`,
    'height_reference',
    'frequency_mhz',
    'power_dbm',
    'gain_dbi',
    'cable_loss_db',
    'sensitivity_dbm',
    'pattern',
    'azimuth_deg',
  ];
  const rows = project.sites.map((site) => {
    const { position, station } = site;
    return [
      getSiteLabel(site),
      position.lat,
      position.lon,
      roundToDecimals(station.heightM / heightUnit.meters, 2),
      station.heightRef,
      getPropagation(project, site).freqMHz,
      station.powerDbm === null ? null : roundToDecimals(station.powerDbm, 2),
      roundToDecimals(station.gainDbi, 2),
      roundToDecimals(station.cableLossDb, 2),
      roundToDecimals(station.sensitivityDbm, 2),
      station.antenna?.kind ?? 'uniform',
      getFixedAzimuthDeg(station.antenna),
    ];
  });
  return buildCsv(titles, [formatCsvRows(rows)]);
}

/** One row for each direction. */
export async function buildLinksCsv(
  source: ProjectExport,
  slicer: TimeSlicer
): Promise<string> {
  const distanceUnit = LENGTH_UNITS[source.settings.lengthSystem].long;
  const titles = [
    'from',
    'to',
    `distance_${distanceUnit.symbol}`,
    'true_bearing_deg',
    'frequency_mhz',
    'received_dbm',
    'margin_db',
    'verdict',
    'notes',
  ];
  const createRow = (
    { distanceM, freqMHz }: SiteLink,
    { transmitter, receiver, levels, messages }: LinkDirection
  ): CsvCell[] => [
    getSiteLabel(transmitter),
    getSiteLabel(receiver),
    roundToDecimals(distanceM / distanceUnit.meters, 3),
    roundToDecimals(
      computeBearingDeg(transmitter.position, receiver.position),
      1
    ) % 360,
    freqMHz,
    levels && levels.rxDbm,
    levels && levels.marginDb,
    levels && classifyMargin(levels.marginDb),
    messages.join(' ') || null,
  ];
  const links = await listExportedLinks(source, slicer);
  const lines = await slicer.map(links, (link) =>
    formatCsvRows([
      createRow(link, link.forward),
      ...(link.reverse ? [createRow(link, link.reverse)] : []),
    ])
  );
  return buildCsv(titles, lines);
}

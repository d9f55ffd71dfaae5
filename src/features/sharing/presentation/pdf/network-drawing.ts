import {
  clampToRange,
  classifyMargin,
  type GeoPoint,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  roundToDecimals,
  unwrapLongitude,
} from '@ridgelink/protocol';
import { x } from 'xastscript';

import { t } from '@/core/i18n/translate';
import { lightPalette } from '@/core/theme/palettes';
import { print, printTypography } from '@/core/theme/print';
import { formatTrimmed } from '@/core/units/format-number';
import { type LengthSystem, selectDistanceUnit } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { floorToRoundStep } from '@/core/units/round-step';
import { selectDrawnLinks } from '@/features/network/domain/drawn-links';
import { shortenName } from '@/features/project/domain/names';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import type { XmlElement } from '../../domain/xml';
import type { ProjectExport } from '../project-export';
import { type Block, CAPTION, drawDot, drawText } from './blocks';
import { estimateTextWidth } from './text-layout';

/** The scale of a drawing of one site. */
const MIN_METERS_PER_POINT = 1;
/** A larger project takes several pages anyway, so its drawing is twice as tall. */
const MAX_COMPACT_SITE_COUNT = 8;
const MAX_LABEL_LENGTH = 24;
/** More lines than this merge unless they are thin. */
const MAX_BOLD_LINK_COUNT = 50;

interface Point {
  readonly left: number;
  readonly top: number;
}

interface Box extends Point {
  readonly width: number;
  readonly height: number;
}

/** The sites and their working links to scale, with north up. The project has a site. */
export function createNetworkDrawing(
  { project, network, settings }: ProjectExport,
  width: number
): Block {
  const height =
    print.network.height *
    (project.sites.length > MAX_COMPACT_SITE_COUNT ? 2 : 1);
  const { projectPosition, metersPerPoint } = createProjection(
    project.sites.map(({ position }) => position),
    width,
    height
  );
  const points = project.sites.map(({ position }) => projectPosition(position));
  const nodes = network?.nodes ?? [];
  const links = selectDrawnLinks(
    nodes.length,
    network?.summary.workingLinks.filter(({ isStale }) => !isStale) ?? []
  );
  const lineWidth =
    links.length > MAX_BOLD_LINK_COUNT ? print.ruleWidth : print.lineWidth;
  const linkEnds = links.map(({ indices }) =>
    indices.map((index) => projectPosition(nodes[index]!.position))
  );
  const lines = links.map(({ marginDb }, linkIndex) => {
    const ends = linkEnds[linkIndex]!;
    const verdict = classifyMargin(marginDb);
    return x('path', {
      d: `M${ends.map(({ left, top }) => `${left} ${top}`).join('L')}`,
      stroke: lightPalette[verdict],
      'stroke-width': lineWidth,
      'stroke-dasharray': verdict === 'closes' ? undefined : print.dashPattern,
    });
  });
  const element = x('g', [
    x('rect', { width, height, rx: print.cardRadius, fill: lightPalette.page }),
    ...lines,
    ...points.map(({ left, top }) => drawDot(left, top, 'cursorPin')),
    ...drawLabels(project.sites.map(getSiteLabel), points, linkEnds, width),
    ...drawScaleBar(
      metersPerPoint,
      settings.lengthSystem,
      height - print.cellGap
    ),
    drawText(
      t('reportNetworkKey'),
      width - print.cardPadding,
      height - print.cellGap,
      { ...CAPTION, anchor: 'end' }
    ),
  ]);
  return { height, element };
}

/** An equirectangular projection about the middle of `positions`, which fits them into the drawing. */
function createProjection(
  positions: readonly GeoPoint[],
  width: number,
  height: number
) {
  const { padding } = print.network;
  const unwrap = (lon: number) => unwrapLongitude(lon, positions[0]!.lon);
  const measureRange = (values: number[]) => ({
    middle: (Math.min(...values) + Math.max(...values)) / 2,
    span: Math.max(...values) - Math.min(...values),
  });
  const lats = measureRange(positions.map(({ lat }) => lat));
  const lons = measureRange(positions.map(({ lon }) => unwrap(lon)));
  const metersPerLon =
    METERS_PER_DEGREE * Math.cos(lats.middle * RADIANS_PER_DEGREE);
  const metersPerPoint = Math.max(
    MIN_METERS_PER_POINT,
    (lons.span * metersPerLon) / (width - 2 * padding),
    (lats.span * METERS_PER_DEGREE) / (height - 2 * padding)
  );
  const convertToPoints = (lengthM: number) =>
    roundToDecimals(lengthM / metersPerPoint, 1);
  const projectPosition = ({ lat, lon }: GeoPoint): Point => ({
    left:
      width / 2 + convertToPoints((unwrap(lon) - lons.middle) * metersPerLon),
    top: height / 2 - convertToPoints((lat - lats.middle) * METERS_PER_DEGREE),
  });
  return { projectPosition, metersPerPoint };
}

function isOverlapping(box: Box, other: Box): boolean {
  return (
    box.left < other.left + other.width &&
    other.left < box.left + box.width &&
    box.top < other.top + other.height &&
    other.top < box.top + box.height
  );
}

/** Whether most of the lines that end at `point` leave it downwards. */
function hasLinesBelow(point: Point, linkEnds: readonly Point[][]): boolean {
  const offsets = linkEnds
    .filter((ends) =>
      ends.some(({ left, top }) => left === point.left && top === point.top)
    )
    .flat()
    .map(({ top }) => Math.sign(top - point.top));
  return offsets.reduce((sum, offset) => sum + offset, 0) > 0;
}

/** Puts each name on the first side of its dot that is free, beginning opposite its lines, and leaves it out if none is. */
function drawLabels(
  names: readonly string[],
  points: readonly Point[],
  linkEnds: readonly Point[][],
  maxLeft: number
): XmlElement[] {
  const radius = print.dotRadius;
  const gap = radius + print.lineWidth;
  const { size } = printTypography.strong;
  const height = size * print.lineHeight;
  const takenBoxes: Box[] = points.map(({ left, top }) => ({
    left: left - radius,
    top: top - radius,
    width: 2 * radius,
    height: 2 * radius,
  }));

  return points.flatMap(({ left, top }, index) => {
    const name = shortenName(names[index]!, names, MAX_LABEL_LENGTH);
    const width = estimateTextWidth(name, 'strong');
    const centeredLeft = clampToRange(left - width / 2, {
      min: gap,
      max: maxLeft - gap - width,
    });
    const below = { left: centeredLeft, top: top + gap, width, height };
    const above = { ...below, top: top - gap - height };
    const box = [
      ...(hasLinesBelow({ left, top }, linkEnds)
        ? [above, below]
        : [below, above]),
      { left: left + gap, top: top - height / 2, width, height },
      { left: left - gap - width, top: top - height / 2, width, height },
    ].find(
      (candidate) =>
        candidate.left >= 0 &&
        candidate.left + width <= maxLeft &&
        !takenBoxes.some((taken) => isOverlapping(candidate, taken))
    );
    if (!box) return [];
    takenBoxes.push(box);
    const text = drawText(name, box.left + width / 2, box.top + size, {
      variant: 'strong',
      anchor: 'middle',
    });
    const halo = {
      stroke: lightPalette.page,
      'stroke-width': 2 * print.lineWidth,
      'stroke-linejoin': 'round',
      'paint-order': 'stroke',
    };
    return [x('g', halo, text)];
  });
}

function drawScaleBar(
  metersPerPoint: number,
  system: LengthSystem,
  top: number
) {
  const maxLengthM = print.network.maxScaleWidth * metersPerPoint;
  const unit = selectDistanceUnit(maxLengthM, system);
  const length = floorToRoundStep(maxLengthM / unit.meters);
  const width = (length * unit.meters) / metersPerPoint;
  const left = print.cardPadding;
  const tick = print.dotRadius;
  return [
    x('path', {
      d: `M${left} ${top - tick}v${tick}h${width}v${-tick}`,
      fill: 'none',
      stroke: lightPalette.textSecondary,
    }),
    drawText(
      formatQuantity({ figure: formatTrimmed(length, 1), unit: unit.symbol }),
      left + width + tick,
      top,
      CAPTION
    ),
  ];
}

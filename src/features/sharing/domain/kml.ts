import { type GeoPoint, wrapLongitude } from '@ridgelink/protocol';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { x } from 'xastscript';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { t } from '@/core/i18n/translate';
import { formatNumber } from '@/core/units/format-number';
import type { AntennaHeight } from '@/core/units/length';

import { splitAtAntimeridian } from './antimeridian';
import { DERIVED_DATA_NAME } from './derived-data';
import { MAX_FILE_SIZE_BYTES } from './file-size';
import {
  buildName,
  COORDINATE_DECIMAL_COUNT,
  createHeightField,
  serializeElement,
  XML_DECLARATION,
  type XmlElement,
} from './xml';

export interface KmlFolder {
  readonly name: string;
  readonly placemarks: readonly KmlPlacemark[];
}

export type KmlPlacemark = KmlShape & {
  readonly name: string;
  /** `#RRGGBB`. */
  readonly color: string;
  /** Viewers render these lines as HTML, so they must hold no text of the user's. */
  readonly details?: readonly string[];
  readonly isHidden?: boolean;
};

export interface KmlAntenna {
  readonly position: GeoPoint;
  readonly height: AntennaHeight;
}

/** Import reads only a `site` and a `route` back. */
type KmlShape =
  | { readonly type: 'site' | 'mobile'; readonly antenna: KmlAntenna }
  | { readonly type: 'link'; readonly ends: readonly [KmlAntenna, KmlAntenna] }
  | {
      readonly type: 'route';
      readonly segments: readonly (readonly GeoPoint[])[];
    }
  | {
      readonly type: 'area' | 'ring' | 'heatBand';
      readonly geometry: Polygon | MultiPolygon;
    };

const KML_NAMESPACE = 'http://www.opengis.net/kml/2.2';
const ALTITUDE_MODES = { AGL: 'relativeToGround', AMSL: 'absolute' };
const HEAT_OPACITY = 0.6;
const AREA_OPACITY = 0.12;
const OUTLINE_WIDTH = 2;
const LINE_WIDTH = 3;
const COORDINATE_FACTOR = 10 ** COORDINATE_DECIMAL_COUNT;
/** Leaves room for the tags and names around the placemarks. */
const MAX_PLACEMARKS_SIZE_BYTES = MAX_FILE_SIZE_BYTES - 10_000;

/**
 * A KML 2.2 document, without the folders that are empty. It stays within the size that import accepts,
 * so `folders` are most important first. The name of a folder that lacks placemarks says so.
 */
export async function buildKml(
  name: string,
  folders: readonly KmlFolder[],
  slicer: TimeSlicer
): Promise<string> {
  const encoder = new TextEncoder();
  let freeSizeBytes = MAX_PLACEMARKS_SIZE_BYTES;

  /** A full project has 20,000 placemarks, so each is serialised by itself. Null for one that does not fit. */
  function serializePlacemark(placemark: KmlPlacemark): string | null {
    const text = serializeElement(buildPlacemark(placemark));
    const sizeBytes = encoder.encode(text).length;
    if (sizeBytes > freeSizeBytes) return null;
    freeSizeBytes -= sizeBytes;
    return text;
  }

  const parts = [
    [XML_DECLARATION, `<kml xmlns="${KML_NAMESPACE}"><Document>`],
    serializeElement(buildName(name)),
  ];
  for (const folder of folders) {
    if (folder.placemarks.length === 0) continue;
    const texts = await slicer.map(folder.placemarks, serializePlacemark);
    const placemarks = texts.filter((text) => text !== null);
    parts.push(
      '<Folder>',
      serializeElement(buildName(formatFolderName(folder, placemarks.length))),
      placemarks,
      '</Folder>'
    );
  }
  return [...parts.flat(), '</Document></kml>\n'].join('');
}

function formatFolderName(
  { name, placemarks }: KmlFolder,
  writtenCount: number
): string {
  if (writtenCount === placemarks.length) return name;
  return t('kmlPartialFolder', {
    name,
    count: formatNumber(writtenCount, 0),
    total: formatNumber(placemarks.length, 0),
  });
}

/** KML's schema fixes the order of the children. */
function buildPlacemark(placemark: KmlPlacemark) {
  return x('Placemark', [
    buildName(placemark.name),
    placemark.isHidden ? x('visibility', 0) : null,
    placemark.details && x('description', placemark.details.join('<br>')),
    x('Style', buildStyles(placemark)),
    buildExtendedData(placemark),
    buildGeometry(placemark),
  ]);
}

function buildStyles({ type, color }: KmlPlacemark): XmlElement[] {
  switch (type) {
    case 'site':
    case 'mobile':
      return [x('LabelStyle', [buildColor(color)])];
    case 'link':
    case 'route':
      return [buildLineStyle(color, LINE_WIDTH)];
    case 'area':
    case 'ring':
      return [
        buildLineStyle(color, OUTLINE_WIDTH),
        x('PolyStyle', [
          buildColor(color, AREA_OPACITY),
          x('fill', Number(type === 'area')),
        ]),
      ];
    case 'heatBand':
      return [
        x('PolyStyle', [buildColor(color, HEAT_OPACITY), x('outline', 0)]),
      ];
  }
}

function buildExtendedData(shape: KmlShape) {
  if (shape.type === 'route') return null;
  const { name, value } =
    shape.type === 'site'
      ? createHeightField(shape.antenna.height)
      : { name: DERIVED_DATA_NAME, value: shape.type };
  return x('ExtendedData', [x('Data', { name }, [x('value', value)])]);
}

function buildGeometry(shape: KmlShape): XmlElement {
  switch (shape.type) {
    case 'site':
    case 'mobile':
      return x('Point', [
        x('extrude', 1),
        x('altitudeMode', ALTITUDE_MODES[shape.antenna.height.heightRef]),
        buildCoordinates([convertToAntennaPosition(shape.antenna)]),
      ]);
    case 'link':
      // The ground track stays visible where the terrain hides the ray.
      return x('MultiGeometry', [
        buildGroundLine(shape.ends.map(({ position }) => position)),
        buildRay(...shape.ends),
      ]);
    case 'route':
      return x('MultiGeometry', shape.segments.map(buildGroundLine));
    case 'area':
    case 'ring':
    case 'heatBand':
      return buildMultiGeometry(shape.geometry);
  }
}

/** A tessellated line follows the terrain along the great circle. */
function buildGroundLine(points: readonly GeoPoint[]) {
  return x('LineString', [
    x('tessellate', 1),
    buildCoordinates(points.map(convertToPosition)),
  ]);
}

/** Null for heights of different references, since a line has one altitude mode. */
function buildRay(start: KmlAntenna, end: KmlAntenna) {
  if (start.height.heightRef !== end.height.heightRef) return null;
  return x('LineString', [
    x('altitudeMode', ALTITUDE_MODES[start.height.heightRef]),
    buildCoordinates([start, end].map(convertToAntennaPosition)),
  ]);
}

function buildMultiGeometry(geometry: Polygon | MultiPolygon) {
  const polygons =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return x(
    'MultiGeometry',
    polygons
      .filter((rings) => rings[0]?.length)
      .flatMap(splitAtAntimeridian)
      .map(buildPolygon)
  );
}

function buildPolygon(rings: readonly Position[][]) {
  return x(
    'Polygon',
    rings.map((ring, ringIndex) =>
      x(ringIndex === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs', [
        x('LinearRing', [buildCoordinates(ring)]),
      ])
    )
  );
}

function buildLineStyle(hexColor: string, width: number) {
  return x('LineStyle', [buildColor(hexColor), x('width', width)]);
}

/** KML orders the channels `aabbggrr`. */
function buildColor(hexColor: string, opacity = 1) {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  const channels = hexColor.replace(/^#(..)(..)(..)$/, '$3$2$1');
  return x('color', `${alpha}${channels}`.toLowerCase());
}

function buildCoordinates(positions: readonly Position[]) {
  const tuples = positions.map((position) =>
    position.map(roundCoordinate).join(',')
  );
  return x('coordinates', tuples.join(' '));
}

/** No result prints with an exponent. */
function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_FACTOR) / COORDINATE_FACTOR;
}

function convertToPosition({ lat, lon }: GeoPoint): Position {
  return [wrapLongitude(lon), lat];
}

function convertToAntennaPosition({ position, height }: KmlAntenna): Position {
  return [...convertToPosition(position), height.heightM];
}

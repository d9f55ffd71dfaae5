import { type GeoPoint, wrapLongitude } from '@ridgelink/protocol';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { toXml } from 'xast-util-to-xml';
import { x } from 'xastscript';

import { splitAtAntimeridian } from './antimeridian';
import { removeNonTextCharacters } from './plain-text';

/** Every colour is `#RRGGBB`. */
export interface KmlPlan {
  readonly name: string;
  readonly pins: readonly KmlPin[];
  readonly link: KmlLink | null;
  readonly outlines: readonly KmlOutline[];
  readonly heatBands: readonly KmlHeatBand[];
  readonly heatFolderName: string;
}

interface KmlPin {
  readonly name: string;
  readonly position: GeoPoint;
  readonly color: string;
}

interface KmlLink {
  readonly name: string;
  readonly start: GeoPoint;
  readonly end: GeoPoint;
  readonly color: string;
}

interface KmlOutline {
  readonly name: string;
  readonly geometry: Polygon | MultiPolygon;
  readonly color: string;
  readonly isFilled: boolean;
}

interface KmlHeatBand {
  readonly name: string;
  readonly geometry: MultiPolygon;
  readonly color: string;
}

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const KML_NAMESPACE = 'http://www.opengis.net/kml/2.2';
const HEAT_OPACITY = 0.6;
const OUTLINE_FILL_OPACITY = 0.12;
const OUTLINE_WIDTH = 2;
const LINK_WIDTH = 4;
/** Six decimals resolve 11 cm, and no such number prints with an exponent. */
const COORDINATE_FACTOR = 1e6;

/** A KML 2.2 document. All geometry has KML's default altitude mode, which clamps it to the ground. */
export function buildKml(plan: KmlPlan): string {
  const heatPlacemarks = plan.heatBands.map(buildHeatPlacemark);
  const document = x('Document', [
    buildName(plan.name),
    ...plan.pins.map(buildPinPlacemark),
    plan.link && buildLinkPlacemark(plan.link),
    ...plan.outlines.map(buildOutlinePlacemark),
    heatPlacemarks.length > 0
      ? x('Folder', [buildName(plan.heatFolderName), ...heatPlacemarks])
      : null,
  ]);
  const xml = toXml(x('kml', { xmlns: KML_NAMESPACE }, document));
  // The serialiser leaves ">" unescaped, and XML forbids "]]>" in text.
  return `${XML_DECLARATION}\n${xml.replace(/]]>/g, ']]&gt;')}\n`;
}

function buildPinPlacemark({ name, position, color }: KmlPin) {
  return x('Placemark', [
    buildName(name),
    x('Style', [x('LabelStyle', [buildColor(color)])]),
    x('Point', [buildCoordinates([convertToPosition(position)])]),
  ]);
}

function buildLinkPlacemark({ name, start, end, color }: KmlLink) {
  return x('Placemark', [
    buildName(name),
    x('Style', [buildLineStyle(color, LINK_WIDTH)]),
    x('LineString', [
      // A tessellated line follows the terrain along the great circle.
      x('tessellate', 1),
      buildCoordinates([start, end].map(convertToPosition)),
    ]),
  ]);
}

function buildOutlinePlacemark(outline: KmlOutline) {
  const { name, geometry, color, isFilled } = outline;
  return x('Placemark', [
    buildName(name),
    x('Style', [
      buildLineStyle(color, OUTLINE_WIDTH),
      x('PolyStyle', [
        buildColor(color, OUTLINE_FILL_OPACITY),
        x('fill', Number(isFilled)),
      ]),
    ]),
    buildMultiGeometry(geometry),
  ]);
}

function buildHeatPlacemark({ name, geometry, color }: KmlHeatBand) {
  return x('Placemark', [
    buildName(name),
    x('Style', [
      x('PolyStyle', [buildColor(color, HEAT_OPACITY), x('outline', 0)]),
    ]),
    buildMultiGeometry(geometry),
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

function buildName(name: string) {
  return x('name', removeNonTextCharacters(name));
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
  const tuples = positions.map(
    (position) => `${roundDegrees(position[0]!)},${roundDegrees(position[1]!)}`
  );
  return x('coordinates', tuples.join(' '));
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_FACTOR) / COORDINATE_FACTOR;
}

function convertToPosition({ lat, lon }: GeoPoint): Position {
  return [wrapLongitude(lon), lat];
}

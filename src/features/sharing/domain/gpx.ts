import type { GeoPoint } from '@ridgelink/protocol';
import { x } from 'xastscript';

import { t } from '@/core/i18n/translate';
import { formatInvariant } from '@/core/units/format-number';
import type { AntennaHeight } from '@/core/units/length';

import {
  buildName,
  COORDINATE_DECIMAL_COUNT,
  createHeightField,
  serializeElement,
  XML_DECLARATION,
} from './xml';

const NAMESPACES = {
  xmlns: 'http://www.topografix.com/GPX/1/1',
  'xmlns:ridgelink': 'urn:ridgelink:gpx:1',
};

interface Waypoint {
  readonly name: string;
  readonly position: GeoPoint;
  readonly station: AntennaHeight;
}

/** A GPX 1.1 document. It has no `ele`, which is the ground and not the antenna. */
export function buildGpx(name: string, waypoints: readonly Waypoint[]): string {
  const root = x(
    'gpx',
    { ...NAMESPACES, version: '1.1', creator: t('appName') },
    [x('metadata', [buildName(name)]), ...waypoints.map(buildWaypoint)]
  );
  return `${XML_DECLARATION}${serializeElement(root)}\n`;
}

function buildWaypoint({ name, position, station }: Waypoint) {
  const height = createHeightField(station);
  // GPX's longitudes exclude +180.
  const lon = position.lon === 180 ? -180 : position.lon;
  return x(
    'wpt',
    {
      lat: formatInvariant(position.lat, COORDINATE_DECIMAL_COUNT),
      lon: formatInvariant(lon, COORDINATE_DECIMAL_COUNT),
    },
    [
      buildName(name),
      x('extensions', [x(`ridgelink:${height.name}`, height.value)]),
    ]
  );
}

import type { GeoPoint } from '@ridgelink/protocol';
import { err, ok } from 'neverthrow';

import { parseJson } from '@/core/helpers/parse-json';
import type { TimeSlicer } from '@/core/helpers/time-slicer';
import type { Message } from '@/core/i18n/translate';

import { abbreviateText } from '../clean-text';
import {
  createPoint,
  EMPTY_FEATURE,
  type FeaturesResult,
  type SourceFeature,
} from '../source-feature';
import {
  findHeightProperty,
  findNameProperty,
  type Properties,
} from './properties';

/** WGS 84, and the datums in degrees that are within 2 m of it: NAD83, ETRS89, GDA94 and GDA2020. */
const SUPPORTED_CRS_PATTERN = /CRS:?84h?$|:(?:4326|4979|4269|4258|4283|7844)$/i;
const GEOJSON_TYPE_PATTERN =
  /^(?:Feature|(?:Feature|Geometry)Collection|(?:Multi)?(?:Point|LineString|Polygon))$/;

/** Reads a collection, a feature, a bare geometry or an array of them. A third coordinate is the ground, so it is not read. */
export async function readGeoJson(
  text: string,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  // GDAL's GeoJSONSeq has a feature on each line.
  const root =
    parseJson(text) ?? parseJson(`[${text.replace(/}\r?\n{/g, '},{')}]`);
  if (root === undefined) return err({ key: 'importDamagedJson' });
  const documents = Array.isArray(root) ? root : [root];
  if (!GEOJSON_TYPE_PATTERN.test(String(getField(documents[0], 'type')))) {
    return err({ key: 'importUnknownFormat' });
  }
  const crs = getField(getField(getField(root, 'crs'), 'properties'), 'name');
  if (typeof crs === 'string' && !SUPPORTED_CRS_PATTERN.test(crs)) {
    return err({
      key: 'importProjected',
      values: { crs: abbreviateText(crs) },
    });
  }

  const items = documents.flatMap((document) =>
    getField(document, 'type') === 'FeatureCollection'
      ? listItems(getField(document, 'features'))
      : [document]
  );
  const features: SourceFeature[] = [];
  for (const item of items) {
    features.push(await convertFeature(item, slicer));
    await slicer.yieldIfDue();
  }
  return ok(features);
}

async function convertFeature(
  item: unknown,
  slicer: TimeSlicer
): Promise<SourceFeature> {
  const points: GeoPoint[] = [];
  const lines: GeoPoint[][] = [];
  let problem: Message | null = null;
  const geometries = [getField(item, 'geometry') ?? item];
  // A collection appends its members, which this loop then reaches.
  for (let index = 0; index < geometries.length; index++) {
    const geometry = geometries[index];
    const type = String(getField(geometry, 'type'));
    const coordinates = getField(geometry, 'coordinates');
    const parts = type.startsWith('Multi')
      ? listItems(coordinates)
      : [coordinates];
    if (type.endsWith('Point')) {
      parts.forEach((part) => points.push(convertPosition(part)));
    } else if (type.endsWith('LineString')) {
      for (const part of parts) lines.push(await convertLine(part, slicer));
    } else if (type.endsWith('Polygon')) {
      problem = { key: 'importArea' };
    }
    listItems(getField(geometry, 'geometries')).forEach((member) =>
      geometries.push(member)
    );
  }
  const properties = listProperties(getField(item, 'properties'));
  return {
    ...EMPTY_FEATURE,
    name: findNameProperty(properties),
    points,
    lines,
    height: findHeightProperty(properties),
    problem,
  };
}

async function convertLine(
  positions: unknown,
  slicer: TimeSlicer
): Promise<GeoPoint[]> {
  const line: GeoPoint[] = [];
  await slicer.forEach(listItems(positions), (position) =>
    line.push(convertPosition(position))
  );
  return line;
}

function convertPosition(position: unknown): GeoPoint {
  const values = listItems(position);
  return createPoint(values[1], values[0]);
}

function listProperties(properties: unknown): Properties {
  return Object.entries(properties ?? {}).flatMap(([name, value]) =>
    typeof value === 'string' || typeof value === 'number'
      ? [[name, String(value)] as const]
      : []
  );
}

function getField(value: unknown, name: string): unknown {
  return typeof value === 'object' && value !== null
    ? Reflect.get(value, name)
    : undefined;
}

function listItems(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [];
}

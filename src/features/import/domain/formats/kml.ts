import type { GeoPoint } from '@ridgelink/protocol';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import type { TextKey } from '@/core/i18n/translate';
import { UNITS } from '@/core/units/unit-tables';
import { DERIVED_DATA_NAME } from '@/features/sharing/domain/derived-data';

import type { SourceHeight } from '../height-column';
import {
  createPoint,
  EMPTY_FEATURE,
  parseDecimal,
  type SourceFeature,
} from '../source-feature';
import { findHeightProperty, findNameProperty } from './properties';
import type { XmlReader } from './xml-reader';

const FEATURE_NAMES = ['placemark', 'networklink', 'groundoverlay'];
/** `lon,lat,altitude`, where some writers put spaces around the commas. */
const TUPLE_PATTERN = /[^\s,]+(?:\s{0,9},\s*[^\s,]+)*/g;

interface KmlFeature {
  name: string;
  readonly folderName: string;
  problemKey: TextKey | null;
  isRelativeToGround: boolean;
  readonly pointTexts: string[];
  /** Where a 3-D model, such as a tower, stands. */
  readonly modelLocation: Record<string, string>;
  readonly lineTexts: string[];
  readonly tracks: GeoPoint[][];
  readonly properties: [string, string][];
}

/** Points are sites, and line strings and tracks are routes, in folders of any depth. Links are never followed. */
export function createKmlReader(): XmlReader {
  const features: KmlFeature[] = [];
  let feature: KmlFeature | null = null;
  let dataName = '';
  const folderNames: string[] = [];

  return {
    openElement(name, attributes) {
      if (FEATURE_NAMES.includes(name)) {
        feature = createKmlFeature(name, folderNames.at(-1) ?? '');
        features.push(feature);
      }
      if (name === 'folder') folderNames.push('');
      if (!feature) return;
      if (name === 'track') feature.tracks.push([]);
      if (name === 'polygon') feature.problemKey = 'importArea';
      if (name === 'data' || name === 'simpledata') {
        dataName = attributes.name ?? '';
      }
    },

    closeElement(name, parentName, text) {
      if (FEATURE_NAMES.includes(name)) feature = null;
      if (name === 'folder') folderNames.pop();
      if (name === 'name' && parentName === 'folder')
        folderNames[folderNames.length - 1] = text.trim();
      if (!feature) return;
      if (
        name === 'simpledata' ||
        (name === 'value' && parentName === 'data')
      ) {
        feature.properties.push([dataName, text]);
      } else {
        addElement(feature, name, parentName, text);
      }
    },

    async listFeatures(slicer) {
      const sourceFeatures: SourceFeature[] = [];
      for (const kmlFeature of features) {
        if (
          !kmlFeature.properties.some(([name]) => name === DERIVED_DATA_NAME)
        ) {
          sourceFeatures.push(await convertFeature(kmlFeature, slicer));
        }
        await slicer.yieldIfDue();
      }
      return sourceFeatures;
    },
  };
}

function createKmlFeature(elementName: string, folderName: string): KmlFeature {
  return {
    name: '',
    folderName,
    problemKey: elementName === 'groundoverlay' ? 'importImage' : null,
    isRelativeToGround: false,
    pointTexts: [],
    modelLocation: {},
    lineTexts: [],
    tracks: [],
    properties: [],
  };
}

function addElement(
  feature: KmlFeature,
  name: string,
  parentName: string,
  text: string
): void {
  if (name === 'coord') {
    const [lon, lat] = text.trim().split(/[\s,]+/);
    // An empty `coord` marks a sample without a position.
    if (lon)
      feature.tracks[feature.tracks.length - 1]?.push(createPoint(lat, lon));
  } else if (name === 'coordinates') {
    if (parentName === 'point') feature.pointTexts.push(text);
    else if (parentName === 'linestring') feature.lineTexts.push(text);
    else feature.problemKey ??= 'importArea';
  } else if (name === 'name' && FEATURE_NAMES.includes(parentName)) {
    feature.name = text;
  } else if (parentName === 'location') {
    feature.modelLocation[name] = text;
  } else if (name === 'altitudemode' && parentName === 'point') {
    // On land, `relativeToSeaFloor` is the same as `relativeToGround`.
    feature.isRelativeToGround = text.trim().startsWith('relativeTo');
  } else if (
    name === 'href' &&
    (parentName === 'link' || parentName === 'url')
  ) {
    feature.problemKey = text.includes('://')
      ? 'importWebLink'
      : 'importFileLink';
  }
}

async function convertFeature(
  feature: KmlFeature,
  slicer: TimeSlicer
): Promise<SourceFeature> {
  const { name, problemKey, pointTexts, lineTexts, tracks, properties } =
    feature;
  const { latitude, longitude } = feature.modelLocation;
  const lines = [...tracks];
  for (const text of lineTexts) lines.push(await parseLine(text, slicer));
  return {
    ...EMPTY_FEATURE,
    name: name.trim() || findNameProperty(properties),
    folderName: feature.folderName,
    points: latitude
      ? [createPoint(latitude, longitude)]
      : pointTexts.map(parseTuple),
    lines,
    height: findHeightProperty(properties) ?? findPointHeight(feature),
    // A model links to its own shape.
    problem: problemKey && !latitude ? { key: problemKey } : null,
  };
}

/** Only an altitude above the ground is an antenna's. An absolute one is the ground, as a GPS records it. */
function findPointHeight({
  isRelativeToGround,
  pointTexts,
}: KmlFeature): SourceHeight | null {
  const heightM = parseDecimal(pointTexts[0]?.split(',')[2]);
  if (!isRelativeToGround || !(heightM > 0)) return null;
  return {
    text: heightM.toFixed(6),
    column: {
      title: 'altitude',
      unit: UNITS.length.m,
      reference: 'AGL',
      meaning: 'antenna',
    },
    decimalSeparator: '.',
  };
}

function parseTuple(text: string): GeoPoint {
  const values = text.split(',');
  // Further numbers are further tuples, or the fractions after decimal commas.
  const isOneTuple = values.length <= (text.includes('.') ? 4 : 3);
  return isOneTuple ? createPoint(values[1], values[0]) : createPoint(NaN, NaN);
}

async function parseLine(
  text: string,
  slicer: TimeSlicer
): Promise<GeoPoint[]> {
  const points: GeoPoint[] = [];
  const pattern = new RegExp(TUPLE_PATTERN);
  await slicer.runSteps(() => {
    const match = pattern.exec(text);
    if (match) points.push(parseTuple(match[0]));
    return match !== null;
  });
  return points;
}

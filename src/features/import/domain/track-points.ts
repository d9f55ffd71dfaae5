import type { GeoPoint } from '@ridgelink/protocol';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { formatNumber } from '@/core/units/format-number';

import type { ImportAnswers } from './import-result';
import {
  EMPTY_FEATURE,
  type InterpretedFeatures,
  type SourceFeature,
} from './source-feature';

/** Fewer points than this are sites, however they are written. */
const MIN_TRACK_POINT_COUNT = 20;
/** Between sites in no order, the mean step is about a third of their extent. */
const MAX_TRACK_STEP_FRACTION = 0.15;
const POINT_FOLDER_PATTERN = /^(?:track ?)?points$/i;

/** Asks whether points that look like a GPS track are a route, and keeps them from becoming sites unless the answer is no. */
export function resolveTrackPoints(
  features: readonly SourceFeature[],
  answers: ImportAnswers,
  slicer: TimeSlicer
): Promise<InterpretedFeatures> {
  const isTable = typeof features[0]?.rowNumber === 'number';
  return isTable
    ? joinTrackRows(features, answers, slicer)
    : removeRepeatedTrackPoints(features, answers, slicer);
}

async function joinTrackRows(
  features: readonly SourceFeature[],
  answers: ImportAnswers,
  slicer: TimeSlicer
): Promise<InterpretedFeatures> {
  const groups: SourceFeature[][] = [];
  const otherFeatures: SourceFeature[] = [];
  await slicer.forEach(features, (feature) => {
    const group = groups[groups.length - 1];
    if (feature.points.length === 0) otherFeatures.push(feature);
    else if (group && continuesTrack(feature, group[0]!)) group.push(feature);
    else groups.push([feature]);
  });
  const rowCount = features.length - otherFeatures.length;
  if (rowCount === 0 || rowCount < MIN_TRACK_POINT_COUNT * groups.length)
    return { features, questions: [] };

  const joined = groups.map((rows) =>
    rows.length === 1
      ? rows[0]!
      : {
          ...EMPTY_FEATURE,
          name: rows[0]!.name,
          lines: [rows.map(({ points }) => points[0]!)],
        }
  );
  const answer =
    answers.pointMeaning ??
    (joined.some(({ lines }) => lines.some(isSequence)) ? 'route' : 'sites');
  return {
    features: answer === 'route' ? joined.concat(otherFeatures) : features,
    questions: [
      { id: 'pointMeaning', detail: { key: 'importPointsUnnamed' }, answer },
    ],
  };
}

/** A row without a name continues the track above it. The two ends of a link share a row, but no track. */
function continuesTrack(row: SourceFeature, firstRow: SourceFeature): boolean {
  return (
    (row.name === '' || row.name === firstRow.name) &&
    row.rowNumber !== firstRow.rowNumber
  );
}

/** Whether each point is close to the one before it, as in a recording. */
function isSequence(points: readonly GeoPoint[]): boolean {
  const measureStepDeg = (from: GeoPoint, to: GeoPoint) =>
    Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon) || 0;
  let lengthDeg = 0;
  let extentDeg = 0;
  for (let index = 1; index < points.length; index++) {
    lengthDeg += measureStepDeg(points[index - 1]!, points[index]!);
    extentDeg = Math.max(extentDeg, measureStepDeg(points[0]!, points[index]!));
  }
  return lengthDeg / points.length < MAX_TRACK_STEP_FRACTION * extentDeg;
}

/** Garmin's programs and GPSBabel also write each point of a track as a placemark, in a folder of their own. */
async function removeRepeatedTrackPoints(
  features: readonly SourceFeature[],
  answers: ImportAnswers,
  slicer: TimeSlicer
): Promise<InterpretedFeatures> {
  const unchanged = { features, questions: [] };
  const isInPointFolder = ({ folderName }: SourceFeature) =>
    POINT_FOLDER_PATTERN.test(folderName);
  if (!features.some(isInPointFolder)) return unchanged;

  const createKey = ({ lat, lon }: GeoPoint) => `${lat},${lon}`;
  const trackKeys = new Set<string>();
  for (const line of features.flatMap(({ lines }) => lines))
    await slicer.forEach(line, (point) => trackKeys.add(createKey(point)));
  const otherFeatures: SourceFeature[] = [];
  await slicer.forEach(features, (feature) => {
    const isRepeated =
      isInPointFolder(feature) &&
      feature.points.some((point) => trackKeys.has(createKey(point)));
    if (!isRepeated) otherFeatures.push(feature);
  });
  const repeatedCount = features.length - otherFeatures.length;
  if (repeatedCount < MIN_TRACK_POINT_COUNT) return unchanged;

  const answer = answers.pointMeaning ?? 'route';
  const values = { count: formatNumber(repeatedCount, 0) };
  const detail = { key: 'importPointsOnTrack', values } as const;
  return {
    features: answer === 'route' ? otherFeatures : features,
    questions: [{ id: 'pointMeaning', detail, answer }],
  };
}

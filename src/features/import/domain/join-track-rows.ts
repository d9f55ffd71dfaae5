import type { GeoPoint } from '@ridgelink/protocol';

import type { ImportAnswers } from './import-result';
import { createRowMeaningQuestion } from './questions';
import {
  EMPTY_FEATURE,
  type InterpretedFeatures,
  type SourceFeature,
} from './source-feature';
import type { TimeSlicer } from './time-slicer';

/** A table with at least this many positions for each name may be a GPS log. */
const MIN_ROWS_PER_TRACK = 20;

/** Asks whether the rows of a table that looks like a GPS log are a route, and joins them unless the answer is no. */
export async function joinTrackRows(
  features: readonly SourceFeature[],
  answers: ImportAnswers,
  slicer: TimeSlicer
): Promise<InterpretedFeatures> {
  const tracks: { readonly name: string; readonly points: GeoPoint[] }[] = [];
  const otherFeatures: SourceFeature[] = [];
  await slicer.forEach(features, (feature) => {
    const { rowNumber, name, points } = feature;
    if (rowNumber === null || points.length === 0) {
      otherFeatures.push(feature);
      return;
    }
    // A row without a name continues the track above it.
    const lastTrack = tracks[tracks.length - 1];
    if (lastTrack && (name === '' || name === lastTrack.name)) {
      lastTrack.points.push(...points);
    } else {
      tracks.push({ name, points: [...points] });
    }
  });

  const rowCount = features.length - otherFeatures.length;
  if (rowCount === 0 || rowCount < MIN_ROWS_PER_TRACK * tracks.length) {
    return { features, questions: [] };
  }
  const answer = answers.rowMeaning ?? 'route';
  const questions = [createRowMeaningQuestion(answer)];
  if (answer === 'sites') return { features, questions };
  const routeFeatures = tracks.map(({ name, points }): SourceFeature => ({
    ...EMPTY_FEATURE,
    name,
    lines: [points],
  }));
  return { features: routeFeatures.concat(otherFeatures), questions };
}

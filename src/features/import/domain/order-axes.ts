import { isInRange, LIMITS } from '@ridgelink/protocol';

import type { ImportAnswers } from './import-result';
import { createFirstAxisQuestion } from './questions';
import type { InterpretedFeatures, SourceFeature } from './source-feature';

/**
 * Lines without a header are latitude first, unless most cannot be, as in Garmin's lists of points.
 * Then the longitude is presumed to come first, with a question.
 */
export function orderAxes(
  features: readonly SourceFeature[],
  answers: ImportAnswers
): InterpretedFeatures {
  const untitled = features.filter(
    ({ hasUntitledAxes, points }) => hasUntitledAxes && points.length > 0
  );
  const swappedCount = untitled.filter(({ points }) =>
    points.every(
      ({ lat, lon }) =>
        !isInRange(lat, LIMITS.lat) &&
        isInRange(lat, LIMITS.lon) &&
        isInRange(lon, LIMITS.lat)
    )
  ).length;
  if (swappedCount <= untitled.length / 2) return { features, questions: [] };

  const answer = answers.firstAxis ?? 'lon';
  return {
    features: answer === 'lon' ? features.map(swapAxes) : features,
    questions: [createFirstAxisQuestion(answer)],
  };
}

function swapAxes(feature: SourceFeature): SourceFeature {
  if (!feature.hasUntitledAxes) return feature;
  const points = feature.points.map(({ lat, lon }) => ({ lat: lon, lon: lat }));
  return { ...feature, points };
}

import { isInRange, LIMITS } from '@ridgelink/protocol';

import type { ImportAnswers } from './import-result';
import { createFirstAxisQuestion } from './questions';
import type { InterpretedFeatures, SourceFeature } from './source-feature';

/**
 * Lines without a header are latitude first. That becomes a question where most cannot be, as in
 * Garmin's lists of points, or where a first row that may be a header was not understood.
 */
export function orderAxes(
  features: readonly SourceFeature[],
  answers: ImportAnswers
): InterpretedFeatures {
  const points = features.flatMap((feature) =>
    feature.hasUntitledAxes ? feature.points : []
  );
  const swappable = points.filter(
    ({ lat, lon }) => isInRange(lat, LIMITS.lon) && isInRange(lon, LIMITS.lat)
  );
  const isSwapLikely =
    swappable.filter(({ lat }) => !isInRange(lat, LIMITS.lat)).length >
    points.length / 2;
  const isOrderUnknown =
    features[0]?.points.length === 0 &&
    points.length > 0 &&
    swappable.length === points.length;
  if (!isSwapLikely && !isOrderUnknown) return { features, questions: [] };

  const answer = answers.firstAxis ?? (isSwapLikely ? 'lon' : 'lat');
  const detailKey = isSwapLikely
    ? 'importFirstAxisBeyond90'
    : 'importFirstAxisUnknownTitles';
  return {
    features: answer === 'lon' ? features.map(swapAxes) : features,
    questions: [createFirstAxisQuestion(detailKey, answer)],
  };
}

function swapAxes(feature: SourceFeature): SourceFeature {
  if (!feature.hasUntitledAxes) return feature;
  const points = feature.points.map(({ lat, lon }) => ({ lat: lon, lon: lat }));
  return { ...feature, points };
}

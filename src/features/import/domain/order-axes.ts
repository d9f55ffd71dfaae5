import { isInRange, LIMITS } from '@ridgelink/protocol';

import type { Message } from '@/core/i18n/translate';

import type { ImportAnswers } from './import-result';
import type { InterpretedFeatures, SourceFeature } from './source-feature';

/** Only Antarctica lies further south. */
const INHABITED_LATITUDES = { min: -60, max: 90 };

/**
 * Lines without a header are latitude first. That becomes a question where it is unlikely, where a
 * first row that may be a header was not understood, and where the lines are laid out as Garmin's
 * lists of points, which are longitude first.
 */
export function orderAxes(
  features: readonly SourceFeature[],
  answers: ImportAnswers
): InterpretedFeatures {
  const untitled = features.filter(({ untitledAxes }) => untitledAxes);
  const swappable = untitled
    .map(({ points }) => points[0]!)
    .filter(
      ({ lat, lon }) =>
        isInRange(lat, LIMITS.lon) && isInRange(lon, INHABITED_LATITUDES)
    );
  const isSwapLikely =
    swappable.filter(({ lat }) => !isInRange(lat, INHABITED_LATITUDES)).length >
    untitled.length / 2;
  const isOrderUnknown =
    untitled.length > 0 &&
    swappable.length === untitled.length &&
    (features[0]!.points.length === 0 ||
      untitled.every(({ untitledAxes }) => untitledAxes === 'beforeName'));
  if (!isSwapLikely && !isOrderUnknown) return { features, questions: [] };

  const answer = answers.firstAxis ?? (isSwapLikely ? 'lon' : 'lat');
  const detail: Message = {
    key: isSwapLikely ? 'importFirstAxisUnlikely' : 'importFirstAxisUntitled',
  };
  return {
    features: answer === 'lon' ? features.map(swapAxes) : features,
    questions: [{ id: 'firstAxis', detail, answer }],
  };
}

function swapAxes(feature: SourceFeature): SourceFeature {
  if (!feature.untitledAxes) return feature;
  const points = feature.points.map(({ lat, lon }) => ({ lat: lon, lon: lat }));
  return { ...feature, points };
}

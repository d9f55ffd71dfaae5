import { err, ok, type Result } from 'neverthrow';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { type Message, t, translateMessage } from '@/core/i18n/translate';
import { formatNumber } from '@/core/units/format-number';

import { abbreviateText, cleanText } from './clean-text';
import type {
  ImportAnswers,
  ImportedRoute,
  ImportedSite,
  ImportResult,
  SkippedItem,
} from './import-result';
import { orderAxes } from './order-axes';
import { createHeightReader, type HeightReader } from './read-heights';
import { countPoints, simplifyRoute } from './simplify-route';
import { findPointProblem, type SourceFeature } from './source-feature';
import { resolveTrackPoints } from './track-points';

/** Bounds the work and the preview. What lies beyond is listed as one skipped item. */
const MAX_FEATURE_COUNT = 2000;

/** Validates the features of any format, and turns them into sites, routes and skipped items. */
export async function assembleImport(
  sourceFeatures: readonly SourceFeature[],
  answers: ImportAnswers,
  slicer: TimeSlicer
): Promise<Result<ImportResult, Message>> {
  const ordered = orderAxes(sourceFeatures, answers);
  const joined = await resolveTrackPoints(ordered.features, answers, slicer);
  const features = limitFeatures(joined.features);
  const heightReader = createHeightReader(
    features.flatMap(({ height, points }) =>
      height && points.length > 0 ? [height] : []
    ),
    answers
  );

  const sites: ImportedSite[] = [];
  const routes: ImportedRoute[] = [];
  const skipped: SkippedItem[] = [];
  for (const [index, feature] of features.entries()) {
    const skip = (cause: Message) =>
      skipped.push({ label: describeFeature(feature, index), cause });
    if (feature.problem) skip(feature.problem);
    else if (feature.points.length + feature.lines.length === 0) {
      skip({ key: 'importNoPosition' });
    }
    addSites(feature, heightReader, sites, skip);
    if (feature.lines.length > 0) await addRoute(feature, routes, skip, slicer);
    await slicer.yieldIfDue();
  }
  const excessCount = joined.features.length - features.length;
  if (excessCount > 0) skipped.push(describeExcess(excessCount));

  const questions = [ordered, joined, heightReader].flatMap(
    (step) => step.questions
  );
  // With a question, another answer may still give something to import.
  return sites.length + routes.length + questions.length > 0
    ? ok({ sites, routes, skipped, questions })
    : err(describeEmpty(skipped));
}

/** Lines are kept before points, since a file has far fewer of them. */
function limitFeatures(
  features: readonly SourceFeature[]
): readonly SourceFeature[] {
  if (features.length <= MAX_FEATURE_COUNT) return features;
  return features
    .filter(({ lines }) => lines.length > 0)
    .concat(features.filter(({ lines }) => lines.length === 0))
    .slice(0, MAX_FEATURE_COUNT);
}

function addSites(
  feature: SourceFeature,
  { readHeight }: HeightReader,
  sites: ImportedSite[],
  skip: (cause: Message) => void
): void {
  for (const position of feature.points) {
    const problem = findPointProblem(position);
    const height = problem ? err(problem) : readHeight(feature.height);
    if (height.isErr()) {
      skip(height.error);
    } else {
      const name =
        cleanText(feature.name) ||
        t('importSiteName', { number: sites.length + 1 });
      sites.push({ name, position, height: height.value });
    }
  }
}

async function addRoute(
  { name, lines }: SourceFeature,
  routes: ImportedRoute[],
  skip: (cause: Message) => void,
  slicer: TimeSlicer
): Promise<void> {
  const validLines = [];
  for (const line of lines) {
    validLines.push(line.filter((point) => !findPointProblem(point)));
    await slicer.yieldIfDue();
  }
  const segments = validLines.filter((line) => line.length >= 2);
  const invalidCount = countPoints(lines) - countPoints(validLines);
  if (segments.length === 0) {
    const invalidPoint = lines.flat().find(findPointProblem);
    return skip(
      (invalidPoint && findPointProblem(invalidPoint)) ?? {
        key: 'importLineTooShort',
      }
    );
  }
  if (invalidCount > 0) {
    const count = formatNumber(invalidCount, 0);
    skip({ key: 'importInvalidPoints', values: { count } });
  }
  routes.push({
    name:
      cleanText(name) || t('importRouteName', { number: routes.length + 1 }),
    segments: await simplifyRoute(segments, slicer),
  });
}

function describeFeature(feature: SourceFeature, index: number): Message {
  const name = abbreviateText(feature.name);
  const number = feature.rowNumber ?? index + 1;
  if (feature.rowNumber !== null) {
    return {
      key: name ? 'importRowNamed' : 'importRow',
      values: { number, name },
    };
  }
  return {
    key: name ? 'importItemNamed' : 'importItem',
    values: { number, name },
  };
}

function describeExcess(excessCount: number): SkippedItem {
  return {
    label: {
      key: 'importExcess',
      values: { count: formatNumber(excessCount, 0) },
    },
    cause: {
      key: 'importExcessCause',
      values: { limit: formatNumber(MAX_FEATURE_COUNT, 0) },
    },
  };
}

/** Names the first cause that is more specific than a line without a position. */
function describeEmpty(skipped: readonly SkippedItem[]): Message {
  const item = skipped.find(({ cause }) => cause.key !== 'importNoPosition');
  if (!item) return { key: 'importNothingFound' };
  return {
    key: 'importAllSkipped',
    values: {
      label: translateMessage(item.label),
      cause: translateMessage(item.cause),
    },
  };
}

import {
  MAX_LINK_TRANSMITTER_COUNT,
  MODEL_IDS,
  SUPPORTED_OPTIONS,
} from '@ridgelink/protocol';
import * as z from 'zod';

import { formatDistance, formatHeight, formatNumber } from '../format-quantity';

/** The server answers 400 with `message`, which names the field. */
export class InvalidRequestError extends Error {
  override readonly name = 'InvalidRequestError';
}

const MAX_DESCRIBED_ISSUE_COUNT = 8;

const LIMIT_FORMATTER_BY_KEY: Record<PropertyKey, (limitM: number) => string> =
  {
    heightM: formatHeight,
    altitudeM: formatHeight,
    rangeM: formatDistance,
    coverageRangeM: formatDistance,
  };

const bodyWithModelSchema = z.looseObject({
  model: z.looseObject({ model: z.enum(MODEL_IDS) }),
});

const bodyWithTransmittersSchema = z.looseObject({
  transmitters: z.array(z.unknown()).max(MAX_LINK_TRANSMITTER_COUNT),
});

export function parseRequest<Request>(
  schema: z.ZodType<Request>,
  body: unknown
): Request {
  const result = schema.safeParse(dropAllUnsupportedOptions(body), {
    reportInput: true,
  });
  if (result.success) return result.data;
  throw new InvalidRequestError(
    result.error.issues
      .slice(0, MAX_DESCRIBED_ISSUE_COUNT)
      .map(describeIssue)
      .join(' ')
  );
}

/** In `/links`, each of `transmitters` has a model of its own. */
function dropAllUnsupportedOptions(body: unknown): unknown {
  const { data } = bodyWithTransmittersSchema.safeParse(body);
  return dropUnsupportedOptions(
    data
      ? { ...data, transmitters: data.transmitters.map(dropUnsupportedOptions) }
      : body
  );
}

/** An option that the model does not support is ignored, whatever its value. */
function dropUnsupportedOptions(body: unknown): unknown {
  const { data } = bodyWithModelSchema.safeParse(body);
  if (!data) return body;
  const keys = ['model', ...SUPPORTED_OPTIONS[data.model.model]];
  if (data.model.model === 'p530') keys.push('climate');
  const model = Object.fromEntries(keys.map((key) => [key, data.model[key]]));
  return { ...data, model };
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.');
  if (field === '') return 'The request body must be a JSON object.';
  if (issue.code === 'custom') return `${field} ${issue.message}.`;
  if (issue.input === undefined) return `${field} is missing.`;
  if (issue.code === 'too_small' && issue.origin === 'array') {
    return `The length of ${field} must be at least ${formatNumber(Number(issue.minimum))}.`;
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return `The length of ${field} must be at most ${formatNumber(Number(issue.maximum))}.`;
  }
  const formatLimit =
    LIMIT_FORMATTER_BY_KEY[issue.path.at(-1)!] ?? formatPlainLimit;
  switch (issue.code) {
    case 'too_small':
      return `${field} must be at least ${formatLimit(Number(issue.minimum))}.`;
    case 'too_big':
      return `${field} must be at most ${formatLimit(Number(issue.maximum))}.`;
    case 'invalid_value':
      return `${field} must be one of ${issue.values.join(', ')}.`;
    case 'invalid_type':
      return issue.expected === 'int'
        ? `${field} must be a whole number.`
        : `${field} must be a JSON ${issue.expected}.`;
    case 'invalid_union':
      return describeUnionIssue(issue);
    default:
      return `${field} is not valid.`;
  }
}

/** Lists the discriminator's values, or describes the alternative that matched furthest into the input. */
function describeUnionIssue(issue: z.core.$ZodIssueInvalidUnion): string {
  if ('options' in issue && issue.options) {
    return `${issue.path.join('.')} must be one of ${issue.options.join(', ')}.`;
  }
  const [deepestIssue] = issue.errors
    .flat()
    .sort((left, right) => right.path.length - left.path.length);
  return deepestIssue
    ? describeIssue({
        ...deepestIssue,
        path: [...issue.path, ...deepestIssue.path],
      })
    : `${issue.path.join('.')} is not valid.`;
}

/** `formatNumber` would round a small limit, such as 1e-8, to 0. */
function formatPlainLimit(limit: number): string {
  return Math.abs(limit) < 1 ? String(limit) : formatNumber(limit);
}

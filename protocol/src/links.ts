import * as z from 'zod';

import { createRangeSchema, LIMITS } from './limits';
import {
  type CoverageRequest,
  coverageRequestSchema,
  type LinkRequest,
} from './requests';
import type { LossRow } from './responses';

/** The most pairs, and the most `receivers`, in one `/links` request. */
export const MAX_LINK_PAIR_COUNT = 10_000;
export const MAX_LINK_TRANSMITTER_COUNT = 200;

const CABLE_LOSS_RANGE_DB = { min: 0, max: 1_000 } as const;

/**
 * Checks the length first, and stops at the first invalid element. Zod would describe every fault, which
 * takes seconds for a body with a million of them.
 */
export function createLimitedArraySchema<Element>(
  elementSchema: z.ZodType<Element>,
  maxLength: number
): z.ZodType<Element[]> {
  return z
    .array(z.unknown())
    .max(maxLength, { abort: true })
    .transform((inputs, context) => {
      const elements: Element[] = [];
      for (const [index, input] of inputs.entries()) {
        const result = elementSchema.safeParse(input, { reportInput: true });
        if (!result.success) {
          for (const issue of result.error.issues)
            context.addIssue({ ...issue, path: [index, ...issue.path] });
          return z.NEVER;
        }
        elements.push(result.data);
      }
      return elements;
    });
}

/** One receiving end of `/links` or `/site-search`. */
export const receiverSiteSchema = z.object({
  lat: createRangeSchema(LIMITS.lat),
  lon: createRangeSchema(LIMITS.lon),
  /** Defaults to the request's `receiver`. */
  receiver: coverageRequestSchema.shape.receiver.nullish(),
  /** Subtracted from the transmitter's `powerDbm` on links to this end. */
  cableLossDb: createRangeSchema(CABLE_LOSS_RANGE_DB).nullish(),
});

const linksTransmitterSchema = coverageRequestSchema.omit({
  receiver: true,
  obstacles: true,
});

const indexSchema = z.int().min(0);

const uncheckedLinksRequestSchema = z.object({
  transmitters: createLimitedArraySchema(
    linksTransmitterSchema,
    MAX_LINK_TRANSMITTER_COUNT
  ),
  receivers: createLimitedArraySchema(receiverSiteSchema, MAX_LINK_PAIR_COUNT),
  receiver: coverageRequestSchema.shape.receiver.nullish(),
  obstacles: coverageRequestSchema.shape.obstacles,
  /** `[transmitterIndex, receiverIndex]`. Defaults to every transmitter with every receiver. */
  pairs: createLimitedArraySchema(
    z.tuple([indexSchema, indexSchema]),
    MAX_LINK_PAIR_COUNT
  ).nullish(),
});

export type ReceiverSite = z.infer<typeof receiverSiteSchema>;
export type LinksRequest = z.infer<typeof uncheckedLinksRequestSchema>;
export type LinkPair = [transmitterIndex: number, receiverIndex: number];

function checkReferences(
  { transmitters, receivers, receiver, pairs }: LinksRequest,
  context: z.RefinementCtx
): void {
  function addIssue(path: (string | number)[], message: string) {
    context.addIssue({ code: 'custom', path, message });
  }

  if (!receiver && receivers.some((site) => !site.receiver)) {
    addIssue(['receiver'], 'is needed unless each of receivers has its own');
  }
  if (!pairs && transmitters.length * receivers.length > MAX_LINK_PAIR_COUNT) {
    addIssue(
      ['receivers'],
      `times transmitters must be at most ${MAX_LINK_PAIR_COUNT} pairs`
    );
  }
  const invalidIndex = (pairs ?? []).findIndex(
    ([transmitterIndex, receiverIndex]) =>
      transmitterIndex >= transmitters.length ||
      receiverIndex >= receivers.length
  );
  if (invalidIndex >= 0) {
    addIssue(
      ['pairs', invalidIndex],
      'must hold an index into transmitters and an index into receivers'
    );
  }
}

export const linksRequestSchema =
  uncheckedLinksRequestSchema.superRefine(checkReferences);

/** The pairs that `results` follows. Without `pairs`, all receivers of the first transmitter come first. */
export function listLinkPairs({
  transmitters,
  receivers,
  pairs,
}: LinksRequest): LinkPair[] {
  return (
    pairs ??
    transmitters.flatMap((_, transmitterIndex) =>
      receivers.map((_, receiverIndex): LinkPair => [
        transmitterIndex,
        receiverIndex,
      ])
    )
  );
}

/** The `/link` request from the transmitter of `request` to `site`. */
export function createLinkToSite(
  request: CoverageRequest,
  { lat, lon, receiver, cableLossDb }: ReceiverSite
): LinkRequest {
  const { transmitter } = request;
  return {
    ...request,
    transmitter: {
      ...transmitter,
      powerDbm: transmitter.powerDbm - (cableLossDb ?? 0),
    },
    receiver: receiver ?? request.receiver,
    rxLat: lat,
    rxLon: lon,
  };
}

/** The `/link` request that one pair of a valid `/links` request stands for. */
export function createPairLink(
  { transmitters, receivers, receiver, pairs, ...sharedFields }: LinksRequest,
  [transmitterIndex, receiverIndex]: LinkPair
): LinkRequest {
  const site = receivers[receiverIndex]!;
  return createLinkToSite(
    {
      ...sharedFields,
      ...transmitters[transmitterIndex]!,
      receiver: site.receiver ?? receiver!,
    },
    site
  );
}

/** The fields of a `/link` response that need no profile. */
export interface PairBudget {
  readonly rxDbm: number;
  readonly losses: readonly LossRow[];
  readonly successProbability?: number | null;
  readonly warnings?: readonly string[] | null;
}

export type PairFailureCause =
  'too-close' | 'too-far' | 'missing-terrain' | 'below-ground' | 'other';

export interface PairFailure {
  /** A {@link PairFailureCause}. A client treats an unknown one as `other`. */
  readonly cause: string;
  /** What `/link` would answer with status 422. */
  readonly message: string;
}

export type PairResult = PairBudget | PairFailure;

export function isPairBudget(result: PairResult): result is PairBudget {
  return 'rxDbm' in result;
}

function isLossRowArray(value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  for (let index = 0; index < value.length; index++) {
    const row = value[index];
    if (typeof row?.name !== 'string' || typeof row.db !== 'number') {
      return false;
    }
  }
  return true;
}

function isWarningArray(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every((warning) => typeof warning === 'string')
  );
}

/** Checked in place by a plain loop, as `gridCells` is. */
function isPairResultArray(value: unknown): value is PairResult[] {
  if (!Array.isArray(value)) return false;
  for (let index = 0; index < value.length; index++) {
    const result = value[index];
    const isValid =
      result?.rxDbm === undefined
        ? typeof result?.cause === 'string' &&
          typeof result.message === 'string'
        : typeof result.rxDbm === 'number' &&
          isLossRowArray(result.losses) &&
          typeof (result.successProbability ?? 0) === 'number' &&
          (!result.warnings || isWarningArray(result.warnings));
    if (!isValid) return false;
  }
  return true;
}

export const linksResponseSchema = z.object({
  /** In the order of {@link listLinkPairs}. */
  results: z.custom<PairResult[]>(isPairResultArray),
});

export type LinksResponse = z.infer<typeof linksResponseSchema>;

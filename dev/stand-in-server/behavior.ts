import type { Capability, LinkRequest, PathClass } from '@ridgelink/protocol';

/** How the stand-in responds. With no field set, it responds immediately with a clear, closing link. */
export interface StandInBehavior {
  /** The received power of a link, and of a sweep's centre cell. */
  readonly rxDbm?: number;
  /** Gives each link of `/link`, `/links` and `/site-search` its own `rxDbm`. Null stands for missing terrain. */
  readonly computeRxDbm?: (request: LinkRequest) => number | null;
  /** Leaves the east of a sweep, beyond half its range, without terrain. */
  readonly hasMissingTerrain?: boolean;
  /** The number of candidates that a site search finds. Defaults to 5. */
  readonly candidateCount?: number;
  /** How much higher a high point is than its start. With 0, it is the start. */
  readonly heightGainM?: number;
  readonly pathClass?: PathClass;
  readonly warnings?: string[];
  /** Leaves `fresnelM` out of the profile samples. */
  readonly omitFresnel?: boolean;
  /** Replaces the default list, which is every capability that the stand-in implements. */
  readonly capabilities?: readonly Capability[];
  readonly omittedCapabilities?: readonly Capability[];
  /** Null stands for a link outside the measured range. By default it rises with the margin. */
  readonly successProbability?: number | null;
  /** Sent in place of the availability that a `p530` request with a climate asks for. */
  readonly availabilityCause?: string;
  readonly delayMs?: number;
  /** Responds with this status and a `{ message }` body. */
  readonly error?: { readonly status: number; readonly message: string };
  /** Replaces the response body verbatim, for example with HTML or truncated JSON. */
  readonly rawBody?: string;
}

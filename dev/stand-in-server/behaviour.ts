import type { Capability, PathClass } from '@ridgelink/protocol';

/** How the stand-in responds. With no field set, it responds immediately with a clear, closing link. */
export interface StandInBehaviour {
  /** The received power of a link, and of a sweep's centre cell. */
  readonly rxDbm?: number;
  readonly pathClass?: PathClass;
  readonly warnings?: string[];
  /** Leaves `fresnelM` out of the profile samples. */
  readonly omitFresnel?: boolean;
  /** Replaces the default list, which is every capability that the stand-in implements. */
  readonly capabilities?: readonly Capability[];
  readonly omittedCapabilities?: readonly Capability[];
  /** Null stands for a link outside the measured range. By default it rises with the margin. */
  readonly successProbability?: number | null;
  readonly delayMs?: number;
  /** Responds with this status and a `{ message }` body. */
  readonly error?: { readonly status: number; readonly message: string };
  /** Replaces the response body verbatim, for example with HTML or truncated JSON. */
  readonly rawBody?: string;
}

import * as z from 'zod';

import { createRangeSchema, LIMITS } from './limits';

/** One attenuation for each degree, in both planes of a `table` antenna. */
export const ANTENNA_TABLE_LENGTH = 360;

/** Positive points down. An absent value is 0. */
const downtiltSchema = createRangeSchema(LIMITS.downtiltDeg).nullish();

const aimShape = {
  /** Clockwise from true north. Without it, the antenna is aimed along the ray, whatever its `downtiltDeg`. */
  azimuthDeg: createRangeSchema(LIMITS.azimuthDeg).nullish(),
  downtiltDeg: downtiltSchema,
};

const attenuationTableSchema = z
  .array(createRangeSchema(LIMITS.attenuationDb))
  .length(ANTENNA_TABLE_LENGTH);

/** The shape of a radiation pattern. The request's gain field is its peak gain. Beamwidths are full widths at −3 dB. */
export const antennaSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('omni'),
    /** Derived from the gain if absent. */
    verticalBeamwidthDeg: createRangeSchema(
      LIMITS.verticalBeamwidthDeg
    ).nullish(),
    downtiltDeg: downtiltSchema,
  }),
  z.object({
    kind: z.literal('sector'),
    ...aimShape,
    horizontalBeamwidthDeg: createRangeSchema(LIMITS.horizontalBeamwidthDeg),
    verticalBeamwidthDeg: createRangeSchema(LIMITS.verticalBeamwidthDeg),
    frontToBackDb: createRangeSchema(LIMITS.frontToBackDb),
  }),
  z.object({
    kind: z.literal('dish'),
    ...aimShape,
    beamwidthDeg: createRangeSchema(LIMITS.dishBeamwidthDeg),
  }),
  z.object({
    kind: z.literal('table'),
    ...aimShape,
    /** Clockwise from the boresight, seen from above. */
    horizontalDb: attenuationTableSchema,
    /** Downward from the front horizon: 90 is the nadir, 180 the rear horizon and 270 the zenith. */
    verticalDb: attenuationTableSchema,
  }),
]);

export type Antenna = z.infer<typeof antennaSchema>;
export type AntennaKind = Antenna['kind'];
export type AntennaOfKind<Kind extends AntennaKind> = Extract<
  Antenna,
  { kind: Kind }
>;

import { type AntennaPattern, RADIANS_PER_DEGREE } from '@ridgelink/protocol';

/** The attenuation at the plot's centre. Its edge is the peak. */
export const PLOT_RANGE_DB = 40;

const STEP_COUNT = 360;

/** On a unit disc, with y pointing down. */
export interface PlotPoint {
  readonly x: number;
  readonly y: number;
}

/** The direction of the beam's peak, through which both planes are cut. */
export interface BeamDirection {
  readonly azimuthDeg: number;
  readonly elevationDeg: number;
}

/** Starts at `startDeg`, clockwise from the top, so that a beam narrower than a step is still drawn whole. */
function tracePolarCurve(
  startDeg: number,
  getAttenuationDb: (angleDeg: number) => number
): PlotPoint[] {
  return Array.from({ length: STEP_COUNT }, (_, index) => {
    const angleDeg = (startDeg + (360 * index) / STEP_COUNT + 360) % 360;
    const radius = Math.max(0, 1 - getAttenuationDb(angleDeg) / PLOT_RANGE_DB);
    const angleRad = angleDeg * RADIANS_PER_DEGREE;
    return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
  });
}

/** Seen from above, with north at the top. */
export function traceHorizontalPlane(
  pattern: AntennaPattern,
  beam: BeamDirection
): PlotPoint[] {
  return tracePolarCurve(beam.azimuthDeg, (bearingDeg) =>
    pattern(bearingDeg, beam.elevationDeg)
  );
}

/** Seen from the side, with the zenith at the top and the beam to the right. */
export function traceVerticalPlane(
  pattern: AntennaPattern,
  beam: BeamDirection
): PlotPoint[] {
  return tracePolarCurve(90 - beam.elevationDeg, (fromZenithDeg) =>
    fromZenithDeg <= 180
      ? pattern(beam.azimuthDeg, 90 - fromZenithDeg)
      : pattern(beam.azimuthDeg + 180, fromZenithDeg - 270)
  );
}

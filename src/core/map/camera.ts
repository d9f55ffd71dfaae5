import { type GeoPoint, RADIANS_PER_DEGREE } from '@ridgelink/protocol';
import { Dimensions } from 'react-native';

import type {
  EdgeInsets,
  GeoBounds,
  MapHandle,
  MapViewport,
  ScreenPoint,
} from '../services/map-view';
import { projectToWorld, unprojectFromWorld } from './mercator';

const TERRAIN_PITCH_DEG = 50;
/** The zoom for bounds that hold a single point. */
const MAX_FIT_ZOOM = 15;
/** The least width and height that padding leaves for fitted bounds, in points. */
const MIN_FIT_SIZE = 48;
/** The camera's distance from the view's centre, in view heights, on Mapbox and MapLibre. */
const CAMERA_DISTANCE_RATIO = 1.5;

export function getPitchDeg(isTilted: boolean | undefined): number {
  return isTilted ? TERRAIN_PITCH_DEG : 0;
}

/**
 * Builds both camera moves on `moveCamera`, which takes only a centre and a zoom. No map gets the
 * padding or the bounds, because Mapbox adds a bounds padding to the padding of the previous move.
 */
export function createCameraMoves(
  moveCamera: (viewport: MapViewport) => void,
  pitchDeg: number
): Pick<MapHandle, 'showViewport' | 'fitBounds'> {
  function showViewport(viewport: MapViewport, padding: EdgeInsets): void {
    const offset = computeGroundOffset(
      {
        x: (padding.left - padding.right) / 2,
        y: (padding.top - padding.bottom) / 2,
      },
      pitchDeg
    );
    moveCamera({
      center: offsetCenter(viewport, -offset.x, -offset.y),
      zoom: viewport.zoom,
    });
  }

  return {
    showViewport,
    fitBounds: (bounds, padding) =>
      showViewport(computeFittingViewport(bounds, padding), padding),
  };
}

/** The bounds of the ground in the window, the parts under panels included. */
export function computeVisibleBounds(
  viewport: MapViewport,
  pitchDeg: number
): GeoBounds {
  const { width, height } = Dimensions.get('window');
  const top = computeGroundOffset({ x: width / 2, y: -height / 2 }, pitchDeg);
  const bottom = computeGroundOffset({ x: 0, y: height / 2 }, pitchDeg);
  return {
    southWest: offsetCenter(viewport, -top.x, bottom.y),
    northEast: offsetCenter(viewport, top.x, top.y),
  };
}

export function computeFittingViewport(
  { southWest, northEast }: GeoBounds,
  { top, right, bottom, left }: EdgeInsets
): MapViewport {
  const { width, height } = Dimensions.get('window');
  const start = projectToWorld(southWest, 0);
  const end = projectToWorld(northEast, 0);
  const scale = Math.min(
    Math.max(width - left - right, MIN_FIT_SIZE) / Math.abs(end.x - start.x),
    Math.max(height - top - bottom, MIN_FIT_SIZE) / Math.abs(end.y - start.y)
  );
  return {
    center: unprojectFromWorld(
      { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
      0
    ),
    zoom: Math.max(0, Math.min(Math.log2(scale), MAX_FIT_ZOOM)),
  };
}

/** Converts an offset from the view's centre to the offset on level ground that appears there. */
function computeGroundOffset(
  { x, y }: ScreenPoint,
  pitchDeg: number
): ScreenPoint {
  const pitchRad = pitchDeg * RADIANS_PER_DEGREE;
  const distance = CAMERA_DISTANCE_RATIO * Dimensions.get('window').height;
  const scale = distance / (distance + y * Math.tan(pitchRad));
  return { x: x * scale, y: (y * scale) / Math.cos(pitchRad) };
}

function offsetCenter(
  { center, zoom }: MapViewport,
  offsetX: number,
  offsetY: number
): GeoPoint {
  const { x, y } = projectToWorld(center, zoom);
  return unprojectFromWorld({ x: x + offsetX, y: y + offsetY }, zoom);
}

import type { Camera, CameraStop } from '@rnmapbox/maps';
import { AccessibilityInfo } from 'react-native';

import type { MapViewport } from '@/core/services/map-view';
import { durationsMs } from '@/core/theme/tokens';

import { convertToCoordinate } from './coordinates';

/** Not 0: on Android, a move without an animation can leave the camera at latitude 0. */
const INSTANT_DURATION_MS = 1;

/** Holds the camera's target, which outlives each native map and is applied when its style loads. */
export interface CameraController {
  readonly moveCamera: (viewport: MapViewport) => void;
  readonly getTarget: () => MapViewport;
  /** Makes the viewport that the native map reports the target. */
  readonly recordViewport: (viewport: MapViewport) => void;
  /** Moves `camera` to the target and directs later moves to it. Returns the detach function. */
  readonly attachCamera: (camera: Camera, pitchDeg: number) => () => void;
}

export function createCameraController(
  initialViewport: MapViewport
): CameraController {
  let attached: { camera: Camera; pitchDeg: number } | null = null;
  let target = initialViewport;

  return {
    async moveCamera(viewport) {
      target = viewport;
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      attached?.camera.setCamera({
        ...createCameraStop(viewport, attached.pitchDeg),
        animationMode: 'flyTo',
        animationDuration: isMotionReduced
          ? INSTANT_DURATION_MS
          : durationsMs.camera,
      });
    },
    getTarget: () => target,
    recordViewport(viewport) {
      target = viewport;
    },
    attachCamera(camera, pitchDeg) {
      attached = { camera, pitchDeg };
      camera.setCamera({
        ...createCameraStop(target, pitchDeg),
        animationMode: 'easeTo',
        animationDuration: INSTANT_DURATION_MS,
      });
      return () => {
        attached = null;
      };
    },
  };
}

export function createCameraStop(
  { center, zoom }: MapViewport,
  pitchDeg: number
): CameraStop {
  return {
    centerCoordinate: convertToCoordinate(center),
    zoomLevel: zoom,
    pitch: pitchDeg,
  };
}

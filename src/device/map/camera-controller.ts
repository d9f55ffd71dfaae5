import type { Camera, CameraPadding, CameraStop } from '@rnmapbox/maps';
import { AccessibilityInfo } from 'react-native';

import type {
  EdgeInsets,
  MapHandle,
  MapViewport,
} from '@/core/services/map-view';
import { durationsMs } from '@/core/theme/tokens';

import { convertToCoordinate } from './coordinates';

/** Not 0: on Android, a move without an animation can leave the camera at latitude 0. */
const INSTANT_DURATION_MS = 1;
const NO_PADDING: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Holds the camera's target, which outlives each native map and is applied when its style loads. */
export interface CameraController extends Pick<
  MapHandle,
  'showViewport' | 'fitBounds'
> {
  readonly getTarget: () => CameraStop;
  /** Makes the viewport that the native map reports the target. */
  readonly recordViewport: (viewport: MapViewport) => void;
  /** Moves `camera` to the target and directs later moves to it. Returns the detach function. */
  readonly attachCamera: (camera: Camera) => () => void;
}

export function createCameraController(
  initialViewport: MapViewport
): CameraController {
  let attachedCamera: Camera | null = null;
  let target: CameraStop = {
    ...createCameraStop(initialViewport),
    padding: createCameraPadding(NO_PADDING),
  };

  async function moveCamera(stop: CameraStop): Promise<void> {
    target = stop;
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    attachedCamera?.setCamera({
      ...stop,
      animationDuration: isMotionReduced
        ? INSTANT_DURATION_MS
        : durationsMs.camera,
    });
  }

  return {
    showViewport: (viewport, padding) =>
      moveCamera({
        ...createCameraStop(viewport),
        padding: createCameraPadding(padding),
        animationMode: 'flyTo',
      }),
    fitBounds: ({ northEast, southWest }, padding) =>
      moveCamera({
        bounds: {
          ne: convertToCoordinate(northEast),
          sw: convertToCoordinate(southWest),
        },
        padding: createCameraPadding(padding),
        animationMode: 'easeTo',
      }),
    getTarget: () => target,
    recordViewport(viewport) {
      target = { ...createCameraStop(viewport), padding: target.padding };
    },
    attachCamera(camera) {
      attachedCamera = camera;
      camera.setCamera({
        ...target,
        animationMode: 'easeTo',
        animationDuration: INSTANT_DURATION_MS,
      });
      return () => {
        attachedCamera = null;
      };
    },
  };
}

function createCameraStop({ center, zoom }: MapViewport): CameraStop {
  return { centerCoordinate: convertToCoordinate(center), zoomLevel: zoom };
}

/** Always all four edges: an omitted one resets on iOS but persists on Android. */
function createCameraPadding(padding: EdgeInsets): CameraPadding {
  return {
    paddingTop: padding.top,
    paddingRight: padding.right,
    paddingBottom: padding.bottom,
    paddingLeft: padding.left,
  };
}

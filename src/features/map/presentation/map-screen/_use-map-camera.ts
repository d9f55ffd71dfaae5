import {
  clampToRange,
  computeDistanceM,
  type GeoPoint,
} from '@ridgelink/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { computeFittingViewport } from '@/core/map/camera';
import {
  findEnclosingBounds,
  findEnclosingDisc,
} from '@/core/map/enclosing-shapes';
import type { MapHandle, MapViewport } from '@/core/services/map-view';
import { durationsMs, sizes, spacing } from '@/core/theme/tokens';
import { useCoverageFraming } from '@/features/coverage/presentation/use-coverage-framing';
import { useOpenLink } from '@/features/link/presentation/use-open-link';
import {
  type CameraSubject,
  usePanels,
} from '@/features/panels/presentation/panel-store';
import {
  useActiveSite,
  useProjectApi,
} from '@/features/project/presentation/project-store';

import {
  computeMetersPerPoint,
  createViewport,
  interpolatePosition,
} from '../../domain/map-scale';
import { useGlobeZoom } from './_use-globe-zoom';
import { useMapOptionsOffset } from './_use-map-options-offset';

const PLACE_ZOOM = 11;
const MIN_POINT_ZOOM = 6;
/** Room for the pins and names of the outermost sites, in points. */
const SITE_MARGINS = { horizontal: 56, vertical: 32 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const MIN_LINK_SPAN_M = 300;
/** In zoom levels. A tap on a map that is zoomed in further keeps its detail instead of showing both ends. */
const MAX_TAP_ZOOM_OUT = 1;
/** The maximum padding as a fraction of the window height, so that bounds still fit with large text. */
const MAX_PADDING_FRACTION = 0.8;

/** The camera's last reported viewport. Only the scale bar renders on each change. */
export type ViewportStore = StoreApi<MapViewport | null>;

export type MapCamera = ReturnType<typeof useMapCamera>;

interface CameraMove {
  readonly timeMs: number;
  readonly viewport: MapViewport | null;
}

interface PanelHeights {
  readonly top: number;
  readonly bottom: number;
}

/** Moves the camera so that its subject lies between the panels. */
export function useMapCamera(panelHeights: PanelHeights) {
  const window = useWindowDimensions();
  const activeSite = useActiveSite();
  const projectStore = useProjectApi();
  const link = useOpenLink();
  const mapRef = useRef<MapHandle>(null);
  const [viewportStore] = useState<ViewportStore>(() =>
    createStore<MapViewport | null>(() => null)
  );
  const lastMoveRef = useRef<CameraMove>({ timeMs: 0, viewport: null });
  const subject = usePanels((state) => state.cameraSubject);

  const paddingScale = Math.min(
    1,
    (window.height * MAX_PADDING_FRACTION) /
      (panelHeights.top + panelHeights.bottom)
  );
  const padding = {
    top: panelHeights.top * paddingScale,
    bottom: panelHeights.bottom * paddingScale + spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
  };
  const freeSize = Math.min(
    window.width - padding.left - padding.right,
    window.height - padding.top - padding.bottom
  );

  function fitPositions(positions: readonly GeoPoint[]): MapViewport | null {
    const disc = findEnclosingDisc(positions);
    const maxSpanPoints = Math.max(
      freeSize - 2 * sizes.transmitterPin,
      freeSize / 2
    );
    return (
      disc &&
      createViewport(
        disc.center,
        Math.max(2 * disc.radiusM, MIN_LINK_SPAN_M),
        maxSpanPoints
      )
    );
  }

  function fitProject(insets = padding): MapViewport | null {
    const { project } = projectStore.getState();
    const sites = project.sites.filter(({ isVisible }) => isVisible);
    const [site] = sites;
    if (site && sites.length === 1)
      return createViewport(site.position, 2 * site.rangeM, freeSize);

    return fitPins(
      site
        ? sites.map(({ position }) => position)
        : project.routes.flatMap(({ segments }) => segments.flat()),
      insets
    );
  }

  function fitPins(
    positions: readonly GeoPoint[],
    { top, bottom } = padding
  ): MapViewport | null {
    const bounds = findEnclosingBounds(positions);
    return (
      bounds &&
      computeFittingViewport(bounds, {
        top: top + SITE_MARGINS.vertical,
        bottom: bottom + SITE_MARGINS.vertical,
        left: SITE_MARGINS.horizontal,
        right: SITE_MARGINS.horizontal,
      })
    );
  }

  /** The current viewport, or the destination of a running flight, which zooms out on its way. */
  function getRestingViewport(): MapViewport | null {
    const { timeMs, viewport } = lastMoveRef.current;
    const isMoving = Date.now() - timeMs < durationsMs.camera;
    return (isMoving && viewport) || viewportStore.getState();
  }

  function findViewport(target: CameraSubject): MapViewport | null {
    if (target.type === 'place')
      return { center: target.position, zoom: PLACE_ZOOM };

    if (target.type === 'range')
      return activeSite
        ? createViewport(activeSite.position, 2 * activeSite.rangeM, freeSize)
        : null;
    if (target.type === 'positions') return fitPositions(target.positions);

    if (target.type === 'project') return fitProject();
    if (target.type === 'pins') return fitPins(target.positions);

    const viewport = getRestingViewport();
    if (target.type === 'point')
      return {
        center: target.position,
        zoom: Math.max(viewport?.zoom ?? 0, MIN_POINT_ZOOM),
      };
    if (!link || !viewport) return null;
    const start = link.transmitter.position;
    const end = link.receiver.position;
    if (target.type === 'link') return fitPositions([start, end]);

    const spanM = Math.max(computeDistanceM(start, end), MIN_LINK_SPAN_M);
    const { zoom } = viewport;
    const spanPoints = spanM / computeMetersPerPoint(viewport);
    const visibleSpanPoints = Math.max(
      freeSize - sizes.transmitterPin,
      freeSize / 2
    );
    const zoomOut = Math.max(0, Math.log2(spanPoints / visibleSpanPoints));
    if (zoomOut > MAX_TAP_ZOOM_OUT) return { center: end, zoom };
    // As near the transmitter as the receiver allows, so that its coverage stays in view too.
    const fraction = clampToRange(1 - visibleSpanPoints / (2 * spanPoints), {
      min: 0,
      max: 0.5,
    });
    return {
      center: interpolatePosition(start, end, fraction),
      zoom: zoom - zoomOut,
    };
  }

  // The panels have no layout yet, so each is assumed to cover a third of the window.
  const [initialViewport] = useState(() =>
    fitProject({
      ...padding,
      top: window.height / 3,
      bottom: window.height / 3,
    })
  );

  useGlobeZoom({
    getViewport: viewportStore.getState,
    getHomeViewport: fitProject,
    showViewport: (viewport) =>
      mapRef.current?.showViewport(viewport, NO_PADDING),
  });

  useMapOptionsOffset((offset) => {
    const viewport = viewportStore.getState();
    if (viewport)
      mapRef.current?.showViewport(viewport, { ...NO_PADDING, ...offset });
  });

  // A change of viewport after the animation has ended is not this subject's.
  const isSubjectFramedRef = useRef(false);
  useEffect(
    () =>
      viewportStore.subscribe(() => {
        if (Date.now() - lastMoveRef.current.timeMs > 2 * durationsMs.camera)
          isSubjectFramedRef.current = false;
      }),
    [viewportStore]
  );

  // The moves run as effects, so that they use the panel heights of the render that requested them.
  const moveToSubject = useEffectEvent(() => {
    const viewport = subject && findViewport(subject);
    if (viewport) mapRef.current?.showViewport(viewport, padding);
    lastMoveRef.current = { timeMs: Date.now(), viewport };
    isSubjectFramedRef.current = true;
  });
  useEffect(() => moveToSubject(), [subject]);

  // The panels take their heights only after the link was framed.
  const previousHeightsRef = useRef(panelHeights);
  const reframeLink = useEffectEvent(() => {
    const previous = previousHeightsRef.current;
    previousHeightsRef.current = panelHeights;
    const growth = panelHeights.bottom - previous.bottom;
    // The sheet shrinks while each further tap loads, which must not move the map.
    const change = Math.max(
      Math.abs(panelHeights.top - previous.top),
      subject?.type === 'link' ? Math.abs(growth) : growth
    );
    const isLinkSubject =
      subject?.type === 'link' || subject?.type === 'tappedLink';
    if (isLinkSubject && change > sizes.receiverPin / 2) moveToSubject();
  });
  useEffect(() => reframeLink(), [panelHeights.top, panelHeights.bottom]);

  // The sites follow the free space as sheets open and close, until the user moves the map.
  const sheetHeight = usePanels((state) => state.sheetHeight);
  const reframeProject = useEffectEvent(() => {
    // A sheet that shows a link or a range as it closes is still measured at that moment.
    const isFollowing =
      subject?.type === 'project' ||
      (sheetHeight === null &&
        (subject?.type === 'link' || subject?.type === 'range'));
    if (isFollowing && isSubjectFramedRef.current) moveToSubject();
  });
  useEffect(() => reframeProject(), [sheetHeight]);

  useCoverageFraming((bounds) => {
    isSubjectFramedRef.current = false;
    mapRef.current?.fitBounds(bounds, padding);
  });

  return { mapRef, viewportStore, initialViewport };
}

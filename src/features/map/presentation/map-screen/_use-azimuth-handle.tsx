import {
  computeBearingDeg,
  computeDestination,
  type GeoPoint,
} from '@ridgelink/protocol';
import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { MapPin } from '@/core/components/map-pin';
import { createFeatureCollection } from '@/core/helpers/geojson';
import { t } from '@/core/i18n/translate';
import type { MapContent } from '@/core/services/map-content';
import { sizes, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatNumber } from '@/core/units/format-number';
import { getFixedAzimuthDeg } from '@/features/project/domain/antenna';
import { setSiteStation } from '@/features/project/domain/project-actions';
import {
  useActiveSite,
  useProject,
} from '@/features/project/presentation/project-store';
import { useSelectedSite } from '@/features/sites/presentation/use-selected-site';

import { buildBeamWedge } from '../../domain/beam-wedge';
import { computeMetersPerPoint } from '../../domain/map-scale';
import { DraggedPin, getPinTargetStyle } from './_site-pin';
import type { MapCamera } from './_use-map-camera';
import { usePinDrag } from './_use-pin-drag';

/** The wedge is rebuilt this many times in each zoom level, instead of on every frame. */
const ZOOM_STEP_COUNT = 2;

const handle = (
  <MapPin icon="rotate" size="small" fill="card" onFill="accent" />
);

/** The beam of the selected site or the transmitter, with the handle that turns it. */
export function useAzimuthHandle({
  mapRef,
  viewportStore,
}: Pick<MapCamera, 'mapRef' | 'viewportStore'>) {
  const palette = usePalette();
  const editProject = useProject((state) => state.editProject);
  const activeSite = useActiveSite();
  const site = useSelectedSite() ?? activeSite;
  const azimuthDeg = getFixedAzimuthDeg(site?.station.antenna ?? null);
  const zoom = useStore(viewportStore, (viewport) =>
    viewport && azimuthDeg !== null
      ? Math.round(viewport.zoom * ZOOM_STEP_COUNT) / ZOOM_STEP_COUNT
      : null
  );

  const beam = useMemo(() => {
    if (!site || azimuthDeg === null || zoom === null) return null;
    const lengthM =
      sizes.beamLength * computeMetersPerPoint({ center: site.position, zoom });
    return {
      wedge: buildBeamWedge(site.position, site.station, azimuthDeg, lengthM),
      tip: computeDestination(site.position, azimuthDeg, lengthM),
    };
  }, [site, azimuthDeg, zoom]);
  const shape = useMemo(() => createFeatureCollection(beam?.wedge), [beam]);

  function turnAntenna(position: GeoPoint) {
    if (!site?.station.antenna) return;
    const newAzimuthDeg =
      Math.round(computeBearingDeg(site.position, position)) % 360;
    const antenna = { ...site.station.antenna, azimuthDeg: newAzimuthDeg };
    editProject(setSiteStation(site.id, { ...site.station, antenna }), {
      message: {
        key: 'antennaTurned',
        values: { degrees: formatNumber(newAzimuthDeg, 0) },
      },
    });
  }
  const drag = usePinDrag(
    'azimuth-drag',
    (point) => mapRef.current?.getPositionAt(point),
    turnAntenna
  );

  const element = (
    <GestureDetector gesture={drag.gesture}>
      <View
        accessible
        aria-label={t('azimuthHandle')}
        accessibilityHint={t('transmitterPinHint')}
        style={getPinTargetStyle(drag)}
      >
        {handle}
      </View>
    </GestureDetector>
  );
  const content: MapContent = {
    sources: [{ id: 'beam', shape }],
    layers: [
      {
        // A fill would tint the heat map under it.
        type: 'line',
        id: 'beam',
        sourceId: 'beam',
        color: palette.text,
        opacity: 1,
        width: strokes.regular,
      },
    ],
    markers: beam
      ? [{ id: 'azimuth-handle', position: beam.tip, element }]
      : [],
  };
  return {
    content,
    draggedPin: drag.isDragging ? (
      <DraggedPin drag={drag}>{handle}</DraggedPin>
    ) : undefined,
  };
}

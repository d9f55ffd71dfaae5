import { type MapLibreMap, Marker } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/core/services/map-view';

interface MapLibreMarkerProps {
  readonly map: MapLibreMap;
  readonly marker: MapMarker;
  readonly zIndex: number;
}

export function MapLibreMarker({ map, marker, zIndex }: MapLibreMarkerProps) {
  const { lat, lon } = marker.position;
  const [domMarker] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      opacityWhenCovered: 0,
    }).setLngLat([lon, lat])
  );

  useEffect(() => {
    domMarker.addTo(map);
    return () => {
      domMarker.remove();
    };
  }, [domMarker, map]);

  useEffect(() => {
    domMarker.setLngLat([lon, lat]);
  }, [domMarker, lat, lon]);

  useEffect(() => {
    domMarker.getElement().style.setProperty('z-index', String(zIndex));
  }, [domMarker, zIndex]);

  // MapLibre centres the element on the position.
  const transform = `translateY(${(0.5 - (marker.anchorY ?? 0.5)) * 100}%)`;
  return createPortal(
    <div style={{ transform }}>{marker.element}</div>,
    domMarker.getElement()
  );
}

import type { GeoPoint } from '@ridgelink/protocol';
import type { MapLibreMap, MapMouseEvent } from 'maplibre-gl';

/** The delay of the long press on iOS and Android. */
const LONG_PRESS_MS = 500;

/** Reports each press on the map, outside its markers, as either a tap or a long press. */
export function addPressListeners(
  map: MapLibreMap,
  onPress: (position: GeoPoint) => void,
  onLongPress: (position: GeoPoint) => void
): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;
  const isOnMap = (event: MapMouseEvent) =>
    event.originalEvent.target === map.getCanvas();
  const getPosition = ({ lngLat }: MapMouseEvent) => ({
    lat: lngLat.lat,
    lon: lngLat.lng,
  });

  map.on('mousedown', (event) => {
    wasLongPress = false;
    if (!isOnMap(event)) return;
    timeout = setTimeout(() => {
      wasLongPress = true;
      onLongPress(getPosition(event));
    }, LONG_PRESS_MS);
  });
  map.on('mouseup', () => clearTimeout(timeout));
  map.on('dragstart', () => clearTimeout(timeout));
  map.on('click', (event) => {
    if (isOnMap(event) && !wasLongPress) onPress(getPosition(event));
  });
}

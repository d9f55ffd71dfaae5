import type { LayerSpecification } from 'maplibre-gl';

import type { MapLayer } from '@/core/services/map-layers';
import { createStyledLayer } from '@/device/map/layer-styles';

/** The style specification's layout properties, of those that overlays use. The rest are paint properties. */
const LAYOUT_PROPERTY_PATTERN =
  /-(join|cap|image|field|font|size|max-width|anchor|offset|justify|overlap)$/;

/** The phone's style of `layer`, in the form of the style specification. */
export function createOverlayLayer(layer: MapLayer): LayerSpecification {
  const { type, style } = createStyledLayer(layer);
  const layout: Record<string, unknown> = {};
  const paint: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(style)) {
    const name = key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    (LAYOUT_PROPERTY_PATTERN.test(name) ? layout : paint)[name] = value;
  }
  return { id: layer.id, source: layer.sourceId, type, layout, paint };
}

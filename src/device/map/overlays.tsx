import {
  CircleLayer,
  FillLayer,
  Images,
  LineLayer,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { memo } from 'react';

import type { MapLayer, MapSource } from '@/core/services/map-view';

import { OVERLAY_ANCHOR_LAYER_ID } from './base-map-style';
import { createStyledLayer } from './layer-styles';
import { MAP_IMAGE_SCALE, MAP_IMAGES } from './map-images';

const IMAGE_ENTRIES = Object.fromEntries(
  Object.entries(MAP_IMAGES).map(([name, image]) => [
    name,
    { image, scale: MAP_IMAGE_SCALE },
  ])
);

export function OverlayImages() {
  return <Images images={IMAGE_ENTRIES} />;
}

/**
 * `ShapeSource` serialises its shape on every render. Its layers are therefore its siblings, not
 * its children, and restyling them does not render it again.
 */
export const OverlaySource = memo(function OverlaySource({
  id,
  shape,
}: MapSource) {
  // Simplification would open gaps between adjacent polygons.
  return <ShapeSource id={id} shape={shape} tolerance={0} />;
});

export const OverlayLayer = memo(function OverlayLayer({
  layer,
}: {
  readonly layer: MapLayer;
}) {
  const { type, style } = createStyledLayer(layer);
  const ids = { id: layer.id, sourceID: layer.sourceId };
  switch (type) {
    case 'fill':
      return (
        <FillLayer
          {...ids}
          belowLayerID={OVERLAY_ANCHOR_LAYER_ID}
          style={style}
        />
      );
    case 'line':
      return (
        <LineLayer
          {...ids}
          belowLayerID={OVERLAY_ANCHOR_LAYER_ID}
          style={style}
        />
      );
    case 'circle':
      return <CircleLayer {...ids} style={style} />;
    case 'symbol':
      return <SymbolLayer {...ids} style={style} />;
  }
});

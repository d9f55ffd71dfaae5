import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { memo } from 'react';

import type { MapLayer, MapSource } from '@/core/services/map-view';

import { OVERLAY_ANCHOR_LAYER_ID } from './base-map-style';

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
  const placement = {
    id: layer.id,
    sourceID: layer.sourceId,
    belowLayerID: OVERLAY_ANCHOR_LAYER_ID,
  };
  if (layer.type === 'fill') {
    return (
      <FillLayer
        {...placement}
        style={{
          fillColor: layer.color,
          fillOpacity: layer.opacity,
          // Antialiasing draws a seam between adjacent polygons.
          fillAntialias: false,
        }}
      />
    );
  }
  return (
    <LineLayer
      {...placement}
      style={{
        lineColor: layer.color,
        lineOpacity: layer.opacity,
        lineWidth: layer.width,
        lineJoin: 'round',
        lineCap: layer.dashPattern ? 'butt' : 'round',
        lineDasharray: layer.dashPattern && [...layer.dashPattern],
      }}
    />
  );
});

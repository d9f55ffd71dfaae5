// The style of each overlay layer type. The preview draws the same styles.

import type {
  CircleLayerStyle,
  FillLayerStyle,
  LineLayerStyle,
  SymbolLayerStyle,
} from '@rnmapbox/maps';

import type { MapLayer } from '@/core/services/map-layers';

export type StyledLayer =
  | { readonly type: 'fill'; readonly style: FillLayerStyle }
  | { readonly type: 'line'; readonly style: LineLayerStyle }
  | { readonly type: 'circle'; readonly style: CircleLayerStyle }
  | { readonly type: 'symbol'; readonly style: SymbolLayerStyle };

export function createStyledLayer(layer: MapLayer): StyledLayer {
  switch (layer.type) {
    case 'fill':
      return {
        type: 'fill',
        style: {
          fillColor: layer.color,
          fillOpacity: layer.opacity,
          // Antialiasing draws a seam between adjacent polygons.
          fillAntialias: false,
        },
      };
    case 'hatch':
      return {
        type: 'fill',
        style: {
          fillPattern: 'hatch',
          fillOpacity: layer.opacity,
          fillAntialias: false,
        },
      };
    case 'line':
      return {
        type: 'line',
        style: {
          lineColor: layer.color,
          lineOpacity: layer.opacity,
          lineWidth: layer.width,
          lineJoin: 'round',
          lineCap: layer.dashPattern ? 'butt' : 'round',
          ...(layer.dashPattern && { lineDasharray: [...layer.dashPattern] }),
        },
      };
    case 'circle':
      return {
        type: 'circle',
        style: {
          circleColor: layer.color,
          circleOpacity: layer.opacity,
          circleRadius: layer.radius,
          circleStrokeColor: layer.strokeColor,
          circleStrokeOpacity: layer.opacity,
          circleStrokeWidth: layer.strokeWidth,
          circlePitchScale: 'viewport',
        },
      };
    case 'icon':
      return {
        type: 'symbol',
        style: {
          iconImage: layer.icon,
          iconSize: layer.scale ?? 1,
          iconOpacity: layer.opacity,
          iconAllowOverlap: layer.canOverlap,
        },
      };
    case 'label':
      return {
        type: 'symbol',
        style: {
          textField: ['get', 'name'],
          textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
          textSize: layer.fontSize,
          textMaxWidth: 9,
          textVariableAnchor: ['top', 'bottom', 'left', 'right'],
          textRadialOffset: layer.offsetEm,
          textJustify: 'auto',
          textColor: layer.color,
          textOpacity: layer.opacity,
          textHaloColor: layer.haloColor,
          textHaloWidth: 1.5,
        },
      };
  }
}

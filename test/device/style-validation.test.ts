import { validate } from '@mapbox/mapbox-gl-style-spec';
import { renderHook } from '@testing-library/react-native';

import { usePinContent } from '@/core/map/use-pin-content';
import { BASE_MAP_PALETTES } from '@/device/map/base-map-palette';
import {
  createBlankStyleJson,
  createStyleJson,
} from '@/device/map/base-map-style';

import { createOverlayLayer } from '../../dev/preview/map/overlay-layer';

const STYLE_OPTIONS = ['light', 'dark'].flatMap((scheme) =>
  ['relief', 'satellite'].flatMap((baseMap) =>
    [false, true].map((isTilted) => [scheme, baseMap, isTilted])
  )
);

function listErrors(style) {
  return validate(style).map(({ message }) => message);
}

it.each(STYLE_OPTIONS)(
  'the %s %s style with isTilted %p is valid',
  (scheme, baseMap, isTilted) => {
    const styleJson = createStyleJson(
      BASE_MAP_PALETTES[scheme],
      baseMap,
      isTilted
    );

    expect(listErrors(JSON.parse(styleJson))).toEqual([]);
  }
);

it('the blank style with every type of overlay is valid', () => {
  const pins = renderHook(() => usePinContent('pins', [])).result.current;
  const shared = { sourceId: 'pins', opacity: ['get', 'opacity'] };
  const layers = [
    ...pins.layers,
    { ...shared, type: 'hatch', id: 'hatch' },
    {
      ...shared,
      type: 'fill',
      id: 'fill',
      color: ['match', ['get', 'band'], 0, '#000000', '#FFFFFF'],
    },
    {
      ...shared,
      type: 'line',
      id: 'line',
      color: ['get', 'color'],
      width: 2,
      dashPattern: [2, 1],
    },
  ];
  const style = JSON.parse(createBlankStyleJson('#FFFFFF'));

  const errors = listErrors({
    ...style,
    sources: Object.fromEntries(
      pins.sources.map(({ id, shape }) => [
        id,
        { type: 'geojson', data: shape },
      ])
    ),
    layers: [...style.layers, ...layers.map(createOverlayLayer)],
  });

  expect(errors).toEqual([]);
});

it('the validator rejects terrain without its source', () => {
  const style = JSON.parse(
    createStyleJson(BASE_MAP_PALETTES.light, 'relief', true)
  );
  delete style.sources[style.terrain.source];

  expect(listErrors(style)).toHaveLength(1);
});

import {
  clampToRange,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '@ridgelink/protocol';
import { rgb } from 'culori';
import { MercatorCoordinate } from 'maplibre-gl';

import type { BaseMapPalette } from '@/device/map/base-map-palette';

import { SAMPLE_TERRAIN } from '../sample-terrain';

const TILE_SIZE_PX = 512;
/** One extra sample on each side gives every pixel four neighbours. */
const PADDED_SIZE_PX = TILE_SIZE_PX + 2;
const UNIT_RANGE = { min: 0, max: 1 };
/** Scales the slope towards the light before `tanh` limits it to ±1. */
const SLOPE_GAIN = 3.2;
const MAX_SHADOW_OPACITY = 0.5;
const MAX_HIGHLIGHT_OPACITY = 0.8;
const WOODLAND_START_M = 2300;
const WOODLAND_FULL_M = 3300;
const EDGE_FADE_DEG = 0.06;

interface TileAddress {
  readonly zoom: number;
  readonly x: number;
  readonly y: number;
}

/** Shades one Web Mercator tile of the sample terrain, lit from the north-west. */
export function renderReliefTile(
  elevationsM: Int16Array,
  tile: TileAddress,
  palette: BaseMapPalette
): ImageData {
  const { west, south, east, north } = SAMPLE_TERRAIN;
  const worldSizePx = TILE_SIZE_PX * 2 ** tile.zoom;
  const positions = Array.from({ length: PADDED_SIZE_PX }, (_, index) =>
    new MercatorCoordinate(
      (tile.x * TILE_SIZE_PX + index - 0.5) / worldSizePx,
      (tile.y * TILE_SIZE_PX + index - 0.5) / worldSizePx
    ).toLngLat()
  );
  const samplesM = new Float32Array(PADDED_SIZE_PX ** 2);
  positions.forEach(({ lat }, row) =>
    positions.forEach(({ lng }, column) => {
      samplesM[row * PADDED_SIZE_PX + column] = sampleElevationM(
        elevationsM,
        lat,
        lng
      );
    })
  );

  const pixelSizeM =
    (2 * Math.PI * EARTH_RADIUS_M * Math.cos(south * RADIANS_PER_DEGREE)) /
    worldSizePx;
  const land = parseChannels(palette.land);
  const woodland = parseChannels(palette.woodland);
  const shadow = parseChannels(palette.shadow);
  const highlight = parseChannels(palette.highlight);
  const image = new ImageData(TILE_SIZE_PX, TILE_SIZE_PX);

  for (let row = 1; row <= TILE_SIZE_PX; row++) {
    for (let column = 1; column <= TILE_SIZE_PX; column++) {
      const index = row * PADDED_SIZE_PX + column;
      const eastRiseM = samplesM[index + 1]! - samplesM[index - 1]!;
      const southRiseM =
        samplesM[index + PADDED_SIZE_PX]! - samplesM[index - PADDED_SIZE_PX]!;
      const slope = (eastRiseM + southRiseM) / (2 * Math.SQRT2 * pixelSizeM);
      const light = Math.tanh(SLOPE_GAIN * slope);
      const shade = light > 0 ? highlight : shadow;
      const shadeOpacity =
        light > 0 ? light * MAX_HIGHLIGHT_OPACITY : -light * MAX_SHADOW_OPACITY;
      const woodlandFraction = clampToRange(
        (samplesM[index]! - WOODLAND_START_M) /
          (WOODLAND_FULL_M - WOODLAND_START_M),
        UNIT_RANGE
      );

      const offset = 4 * ((row - 1) * TILE_SIZE_PX + column - 1);
      for (let channel = 0; channel < 3; channel++) {
        image.data[offset + channel] = interpolateLinearly(
          interpolateLinearly(
            land[channel]!,
            woodland[channel]!,
            woodlandFraction
          ),
          shade[channel]!,
          shadeOpacity
        );
      }
      const { lat } = positions[row]!;
      const { lng } = positions[column]!;
      const edgeDistanceDeg = Math.min(
        lng - west,
        east - lng,
        lat - south,
        north - lat
      );
      image.data[offset + 3] = (255 * edgeDistanceDeg) / EDGE_FADE_DEG;
    }
  }
  return image;
}

/** Bilinear. Positions outside the sample terrain take the elevation of its edge. */
function sampleElevationM(
  elevationsM: Int16Array,
  lat: number,
  lon: number
): number {
  const { west, north, intervalsPerDegree, columnCount, rowCount } =
    SAMPLE_TERRAIN;
  const x = clampToRange((lon - west) * intervalsPerDegree, {
    min: 0,
    max: columnCount - 2,
  });
  const y = clampToRange((north - lat) * intervalsPerDegree, {
    min: 0,
    max: rowCount - 2,
  });
  const northIndex = Math.floor(y) * columnCount + Math.floor(x);
  const southIndex = northIndex + columnCount;
  return interpolateLinearly(
    interpolateLinearly(
      elevationsM[northIndex]!,
      elevationsM[northIndex + 1]!,
      x % 1
    ),
    interpolateLinearly(
      elevationsM[southIndex]!,
      elevationsM[southIndex + 1]!,
      x % 1
    ),
    y % 1
  );
}

function interpolateLinearly(
  start: number,
  end: number,
  fraction: number
): number {
  return start + (end - start) * fraction;
}

function parseChannels(hexColor: string): number[] {
  const { r, g, b } = rgb(hexColor)!;
  return [255 * r, 255 * g, 255 * b];
}

import { type Bounds, doBoundsOverlap } from '../bounds';
import type { TerrainTile } from '../cache/layer';
import { sliceSpan, type Span } from './great-circle';
import { LayerSampler } from './layer-sampler';

/** Samples the layers of one tile in order of precedence. Every span must lie inside the tile. */
export class TileSampler {
  readonly #layerSamplers: readonly LayerSampler[];
  readonly isSea: boolean;

  constructor(buffer: SharedArrayBuffer, { layers, isSea }: TerrainTile) {
    this.#layerSamplers = layers.map(
      (layer) => new LayerSampler(buffer, layer)
    );
    this.isSea = isSea;
  }

  /** Writes the elevations of `span`, with NaN for missing terrain, and returns whether none is missing. */
  fillSpan(span: Span, elevationsM: Float64Array): boolean {
    const defaultElevationM = this.isSea ? 0 : NaN;
    const isCovered = fillFromLayers(
      this.#selectSamplers(span),
      0,
      span,
      elevationsM,
      defaultElevationM
    );
    return isCovered || this.isSea;
  }

  /** The elevation at a span of one sample with index 0, and the resolution of the layer that has it. */
  samplePoint(point: Span) {
    const elevationsM = new Float64Array(1);
    const sampler = this.#layerSamplers.find(
      (candidate) => candidate.fillSpan(point, elevationsM) > 0
    );
    return (
      sampler && {
        elevationM: elevationsM[0]!,
        resolutionM: sampler.layer.resolutionM,
      }
    );
  }

  /** Skips the layers that the span cannot touch, since a tile may consist of hundreds of small files. */
  #selectSamplers(span: Span): readonly LayerSampler[] {
    const samplers = this.#layerSamplers;
    if (samplers.length <= 1) return samplers;
    const spanBounds = computeSpanBounds(span);
    return samplers.filter(({ layer }) =>
      doBoundsOverlap(layer.bounds, spanBounds)
    );
  }
}

/** Fills `span` from the sampler at `samplerIndex`, and its gaps from the later ones. Returns whether they cover it. */
function fillFromLayers(
  samplers: readonly LayerSampler[],
  samplerIndex: number,
  span: Span,
  elevationsM: Float64Array,
  defaultElevationM: number
): boolean {
  const { startIndex, endIndex } = span;
  const sampler = samplers[samplerIndex];
  if (!sampler) {
    elevationsM.fill(defaultElevationM, startIndex, endIndex);
    return false;
  }
  let isCovered = true;
  let index = startIndex + sampler.fillSpan(span, elevationsM);
  while (index < endIndex) {
    const gapEndIndex =
      index + sampler.measureGap(sliceSpan(span, index, endIndex));
    const gap = sliceSpan(span, index, gapEndIndex);
    if (
      !fillFromLayers(
        samplers,
        samplerIndex + 1,
        gap,
        elevationsM,
        defaultElevationM
      )
    )
      isCovered = false;
    index =
      gapEndIndex +
      sampler.fillSpan(sliceSpan(span, gapEndIndex, endIndex), elevationsM);
  }
  return isCovered;
}

/** Includes one step past the last sample, which absorbs rounding at the tile's edge. */
function computeSpanBounds(span: Span): Bounds {
  const end = sliceSpan(span, span.endIndex, span.endIndex);
  return {
    south: Math.min(span.lat, end.lat),
    north: Math.max(span.lat, end.lat),
    west: Math.min(span.lon, end.lon),
    east: Math.max(span.lon, end.lon),
  };
}

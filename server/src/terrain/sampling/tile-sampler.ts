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
    const { endIndex } = span;
    const defaultElevationM = this.isSea ? 0 : NaN;
    const samplers = this.#selectSamplers(span);
    const firstSampler = samplers[0];
    if (!firstSampler) {
      elevationsM.fill(defaultElevationM, span.startIndex, endIndex);
      return this.isSea;
    }

    let isComplete = true;
    let index = span.startIndex + firstSampler.fillSpan(span, elevationsM);
    while (index < endIndex) {
      // The first layer lacks this sample, and may resume after it.
      if (
        !fillSample(samplers, sliceSpan(span, index, index + 1), elevationsM)
      ) {
        elevationsM[index] = defaultElevationM;
        isComplete &&= this.isSea;
      }
      index++;
      index += firstSampler.fillSpan(
        sliceSpan(span, index, endIndex),
        elevationsM
      );
    }
    return isComplete;
  }

  /** The elevation at a span of one sample with index 0, and the resolution of the layer that has it. */
  samplePoint(point: Span) {
    const elevationsM = new Float64Array(1);
    const sampler = fillSample(this.#layerSamplers, point, elevationsM);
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

/** Returns the sampler that wrote the sample, if any did. */
function fillSample(
  samplers: readonly LayerSampler[],
  point: Span,
  elevationsM: Float64Array
): LayerSampler | undefined {
  return samplers.find((sampler) => sampler.fillSpan(point, elevationsM) > 0);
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

import type { GeoPoint } from '@ridgelink/protocol';

import {
  createPoint,
  EMPTY_FEATURE,
  type SourceFeature,
} from '../source-feature';
import { findHeightProperty } from './properties';
import type { XmlReader } from './xml-reader';

const FEATURE_NAMES = ['wpt', 'rte', 'trk'];

interface GpxFeature {
  name: string;
  readonly points: GeoPoint[];
  readonly lines: GeoPoint[][];
  readonly extensions: [string, string][];
}

/** Waypoints are sites, and routes and tracks are routes. `ele` is the ground, so it is not read. */
export function createGpxReader(): XmlReader {
  const features: GpxFeature[] = [];
  let feature: GpxFeature | undefined;

  return {
    openElement(name, { lat, lon }) {
      if (FEATURE_NAMES.includes(name)) {
        feature = {
          name: '',
          points: name === 'wpt' ? [createPoint(lat, lon)] : [],
          lines: name === 'wpt' ? [] : [[]],
          extensions: [],
        };
        features.push(feature);
      } else if (name === 'trkseg') {
        feature?.lines.push([]);
      } else if (name === 'trkpt' || name === 'rtept' || name === 'rpt') {
        // Garmin's `rpt` extension holds the road between two route points.
        feature?.lines[feature.lines.length - 1]?.push(createPoint(lat, lon));
      }
    },

    closeElement(name, parentName, text) {
      if (!feature) return;
      if (name === 'name' && FEATURE_NAMES.includes(parentName)) {
        feature.name = text;
      } else if (parentName === 'extensions' && feature.points.length > 0) {
        feature.extensions.push([name, text]);
      }
    },

    async listFeatures(slicer) {
      const sourceFeatures: SourceFeature[] = [];
      await slicer.forEach(features, ({ extensions, ...fields }) => {
        const height = findHeightProperty(extensions);
        sourceFeatures.push({ ...EMPTY_FEATURE, ...fields, height });
      });
      return sourceFeatures;
    },
  };
}

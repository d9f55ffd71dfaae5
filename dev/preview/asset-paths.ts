/** The files that `writePreviewAssets` generates, relative to the preview's web root. */
export const ASSET_PATHS = {
  settings: 'settings.json',
  mapWorker: 'maplibre-gl-worker.mjs',
  naturalEarth: 'natural-earth.json',
  gazetteer: 'gazetteer.json',
  elevations: 'elevations.bin',
} as const;

/** The content of `ASSET_PATHS.settings`. */
export interface PreviewSettings {
  readonly serverUrl: string;
}

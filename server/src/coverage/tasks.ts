// The parts of a sweep that run on a worker thread.

export { computeSector } from './compute-sector';
export { planSectors } from './plan-sectors';
export { serializeMissingTerrain, serializeOutline } from './serialize-areas';
export { serializeCells, serializeRaster } from './serialize-cells';

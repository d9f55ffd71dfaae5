// The parts of a search that run on a worker thread.

export { measureCoveredAreas } from './covered-area';
export { findHighPoint, listBlockSummits } from './high-points';
export {
  detectSpike,
  scorePositions,
  summarizePosition,
} from './position-margins';
export { listStartPositions } from './start-positions';

import { register } from 'tsx/esm/api';

// On Node 20 a worker thread does not inherit the TypeScript loader.
register();

export const {
  computeCells,
  confirmReady,
  decodeTile,
  serializeCells,
  serializeOutline,
} = await import('./tasks.ts');

export { computeCells } from '../coverage/compute-cells';
export { serializeOutline } from '../coverage/outline';
export { serializeCells } from '../coverage/serialize-cells';
export { decodeTile } from '../terrain/cache/decode-tile';

export function confirmReady(): void {}

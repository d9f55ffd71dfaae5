export * from '../coverage/tasks';
export { decodeTile } from '../terrain/cache/decode-tile';

export function confirmReady(): void {}

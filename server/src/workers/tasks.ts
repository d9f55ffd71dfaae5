export * from '../coverage/tasks';
export * from '../pairs/tasks';
export * from '../site-search/tasks';
export { decodeTile } from '../terrain/cache/decode-tile';

export function confirmReady(): void {}

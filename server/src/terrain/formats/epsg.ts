import { existsSync, readFileSync } from 'node:fs';

/** The value of a GeoTIFF key that stands for no code. */
const USER_DEFINED = 32767;

export interface EpsgEntry {
  readonly kind: string;
  readonly name: string;
  readonly proj4: string | null;
}

export function isEpsgCode(code: number | undefined): code is number {
  return code !== undefined && code > 0 && code < USER_DEFINED;
}

/** Undefined for a code that `epsg-index` lacks. */
export function readEpsgEntry(code: number): EpsgEntry | undefined {
  const url = new URL(`s/${code}.json`, import.meta.resolve('epsg-index'));
  return existsSync(url) ? JSON.parse(readFileSync(url, 'utf8')) : undefined;
}

import { createCoverageRequest } from '../../fixtures/requests';

export const CENTER = { lat: 37.53, lon: -105.2 };
export const LA_VETA = { lat: 37.505, lon: -105.008 };
export const FORT_GARLAND = { lat: 37.429, lon: -105.434 };
export const OFF_TERRAIN = { lat: 38.3, lon: -105.2 };

export function createSearch(targets, transmitter = {}, model = 'p1812') {
  const overrides = {
    transmitter: { ...CENTER, rangeM: 12_000, ...transmitter },
    model: { model },
  };
  return { ...createCoverageRequest(overrides), targets };
}

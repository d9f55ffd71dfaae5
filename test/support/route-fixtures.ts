import { SUMMIT } from './project-fixtures';

/** 0.05° due north: 5,560 m or 3.5 mi. */
export const ROAD_START = { lat: 37.5, lon: -105.3 };
export const ROAD_END = { lat: 37.55, lon: -105.3 };
export const ROAD = {
  id: 'road',
  name: 'Pass road',
  segments: [[ROAD_START, ROAD_END]],
};

/**
 * Against the default −110 dBm, the first 40 % of ROAD closes from SUMMIT at +20 dB, the next 20 % is
 * marginal at +5 dB, and the rest fails at −6 dB. Any other site is at +12 dB throughout.
 */
export function computeRoadRxDbm({ transmitter, rxLat }) {
  if (transmitter.lat !== SUMMIT.lat) return -98;
  if (rxLat < 37.52) return -90;
  return rxLat < 37.53 ? -105 : -116;
}

/** The names of the loss rows that a client may look up. Other rows are only displayed. */
export const LOSS_NAMES = {
  clutter: 'Clutter',
  rain: 'Rain',
  obstacles: 'Obstacles',
  surroundings: 'Surroundings',
  reliability: 'Reliability allowance',
  antennaPattern: 'Antenna pattern',
} as const;

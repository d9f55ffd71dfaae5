const FLAT_PLANE = Array(360).fill(0);

export function createMsiText({
  gainLine = 'GAIN 15.0 dBd',
  horizontalDb = FLAT_PLANE,
  verticalDb = FLAT_PLANE,
} = {}) {
  const formatPlane = (values) =>
    values.map((db, angleDeg) => `${angleDeg} ${db.toFixed(2)}`);
  return [
    'NAME Test panel',
    gainLine,
    'HORIZONTAL 360',
    ...formatPlane(horizontalDb),
    'VERTICAL 360',
    ...formatPlane(verticalDb),
  ].join('\n');
}

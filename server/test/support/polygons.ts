function isInRing({ lat, lon }, ring) {
  const crossings = ring.slice(1).filter(([endLon, endLat], index) => {
    const [startLon, startLat] = ring[index];
    const crossingLon =
      startLon + ((endLon - startLon) * (lat - startLat)) / (endLat - startLat);
    return startLat > lat !== endLat > lat && lon < crossingLon;
  });
  return crossings.length % 2 === 1;
}

export function isInPolygon(point, [exterior, ...holes]) {
  return (
    isInRing(point, exterior) && !holes.some((hole) => isInRing(point, hole))
  );
}

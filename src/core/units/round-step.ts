/** The largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
export function floorToRoundStep(limit: number): number {
  const powerOfTen = 10 ** Math.floor(Math.log10(limit));
  return (
    powerOfTen * ([5, 2].find((factor) => factor * powerOfTen <= limit) ?? 1)
  );
}

/** A unit in which a value can be typed or shown. The units of one quantity share a base unit. */
export interface Unit {
  readonly symbol: string;
  /** Other lower-case spellings that may be typed after a number. */
  readonly aliases: readonly string[];
  /** Returns a non-finite number when `value` has no equivalent, as for 0 W in dBm. */
  readonly convertToBase: (value: number) => number;
  readonly convertFromBase: (baseValue: number) => number;
}

/** A unit of which one equals `baseUnitCount` base units. */
export function createScaledUnit(
  symbol: string,
  baseUnitCount: number,
  aliases: readonly string[] = []
): Unit {
  return {
    symbol,
    aliases,
    convertToBase: (value) => removeRoundingError(value * baseUnitCount),
    convertFromBase: (baseValue) =>
      removeRoundingError(baseValue / baseUnitCount),
  };
}

/** A decibel unit whose zero lies at `zeroLevel` in the base unit. */
export function createDecibelUnit(
  symbol: string,
  zeroLevel: number,
  aliases: readonly string[] = []
): Unit {
  return {
    symbol,
    aliases,
    convertToBase: (value) => removeRoundingError(value + zeroLevel),
    convertFromBase: (baseValue) => removeRoundingError(baseValue - zeroLevel),
  };
}

/** A linear unit of a decibel base: one of it is `levelOfOne`, and ten times more adds `dbPerDecade`. */
export function createLinearUnit(
  symbol: string,
  levelOfOne: number,
  dbPerDecade: number,
  aliases: readonly string[] = []
): Unit {
  return {
    symbol,
    aliases,
    convertToBase: (value) => levelOfOne + dbPerDecade * Math.log10(value),
    convertFromBase: (baseValue) =>
      removeRoundingError(10 ** ((baseValue - levelOfOne) / dbPerDecade)),
  };
}

/** Finds the unit that `text` spells, in any letter case, except that mega is never taken for milli. */
export function findUnit(
  text: string,
  units: readonly Unit[]
): Unit | undefined {
  // The micro sign and the Greek letter mu are typed as "u".
  const createKey = (spelling: string) =>
    spelling.toLowerCase().replace(/[\u00B5\u03BC]/g, 'u');
  const key = createKey(text);
  if (key === 'mw' && text.startsWith('M')) return undefined;
  return units.find(
    ({ symbol, aliases }) => createKey(symbol) === key || aliases.includes(key)
  );
}

/** Drops the floating-point error of a conversion, so that 2.412 GHz is exactly 2412 MHz. */
function removeRoundingError(value: number): number {
  return Number(value.toPrecision(13));
}

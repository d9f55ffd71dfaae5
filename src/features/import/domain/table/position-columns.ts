import { hasWord, splitHeaderWords } from '../header-words';

/** One coordinate, which licence databases spread over degrees, minutes, seconds and hemisphere. */
export interface AxisColumns {
  readonly indexes: readonly number[];
  /** True when the title says south or west, so that unsigned values are negative. */
  readonly isNegated: boolean;
}

export type PositionColumns =
  | {
      readonly kind: 'axes';
      readonly lat: AxisColumns;
      readonly lon: AxisColumns;
    }
  /** Cells that, joined by spaces, give one position in any notation. */
  | {
      readonly kind: 'combined';
      readonly indexes: readonly number[];
      readonly isLongitudeFirst: boolean;
    };

type Words = readonly string[];

const LATITUDE_WORD = /^(?:lat|latt?itud(?:e|ine)?|latdd|breite|breitengrad)$/;
const LONGITUDE_WORD =
  /^(?:lon|long|lng|longt?itud(?:e|ine)?|long?dd|lange|langengrad)$/;
const COMBINED_WORD =
  /^(?:coords?|coordinates?|koordinaten|coordonnees|coordenadas|position|pos|location|gps|lat(?:lon|long|lng)|(?:lon|long|lng)lat|wkt|geom|geometry|utm|mgrs|usng|locator|maidenhead|grid|gridsquare|qth|link|url)$/;
const AXIS_PART_WORDS = [
  /^min(?:ute)?s?$/,
  /^sec(?:ond)?s?$/,
  /^(?:dir|direction|hem|hemi|hemisphere|ref|ns|ew)$/,
];

/** Every way in which `titles` may give a position, most explicit first. */
export function listPositionColumns(
  titles: readonly string[]
): PositionColumns[] {
  const columns = titles.map(splitHeaderWords);
  const findIndex = (pattern: RegExp) =>
    columns.findIndex((words) => pattern.test(words.join('')));

  const lat = findAxis(columns, LATITUDE_WORD, LONGITUDE_WORD, 'ns');
  const lon = findAxis(columns, LONGITUDE_WORD, LATITUDE_WORD, 'ew');
  const xIndex = findIndex(/^(?:point)?x(?:coord)?$/);
  const yIndex = findIndex(/^(?:point)?y(?:coord)?$/);
  const utmIndexes = [
    /^(?:(?:utm)?zone|utmz)$/,
    /^(?:(?:utm|zone)?(?:band|letter|hemisphere)|utmch?)$/,
    /^(?:(?:utm)?east(?:ing)?|utm[ex])m?$/,
    /^(?:(?:utm)?north(?:ing)?|utm[ny])m?$/,
  ]
    .map(findIndex)
    .filter((index) => index >= 0);

  const candidates: PositionColumns[] = [];
  if (lat && lon) candidates.push({ kind: 'axes', lat, lon });
  if (utmIndexes.length >= 3) {
    candidates.push({
      kind: 'combined',
      indexes: utmIndexes,
      isLongitudeFirst: false,
    });
  }
  if (xIndex >= 0 && yIndex >= 0) {
    candidates.push({
      kind: 'axes',
      lat: { indexes: [yIndex], isNegated: false },
      lon: { indexes: [xIndex], isNegated: false },
    });
  }
  columns.forEach((words, index) => {
    const hasBothAxes =
      hasWord(words, LATITUDE_WORD) && hasWord(words, LONGITUDE_WORD);
    if (hasBothAxes || hasWord(words, COMBINED_WORD)) {
      const isLongitudeFirst = /(?:lon|lng).*lat/.test(words.join(''));
      candidates.push({ kind: 'combined', indexes: [index], isLongitudeFirst });
    }
  });
  return candidates;
}

export function listPositionIndexes(
  position: PositionColumns
): readonly number[] {
  return position.kind === 'axes'
    ? [...position.lat.indexes, ...position.lon.indexes]
    : position.indexes;
}

function findAxis(
  columns: readonly Words[],
  axisWord: RegExp,
  otherAxisWord: RegExp,
  hemisphereLetters: 'ns' | 'ew'
): AxisColumns | null {
  // Meshtastic's node list has a column "Long Name".
  const axisColumns = columns
    .map((words, index) => ({ words, index }))
    .filter(
      ({ words }) =>
        hasWord(words, axisWord) &&
        !hasWord(words, otherAxisWord) &&
        !words.includes('name')
    );
  const isPart = (words: Words) =>
    !hasWord(words, /^deg/) &&
    AXIS_PART_WORDS.some((word) => hasWord(words, word));
  const [main] = axisColumns
    .filter(({ words }) => !isPart(words))
    .sort((left, right) => left.words.length - right.words.length);
  if (!main) return null;

  const partIndexes = AXIS_PART_WORDS.flatMap(
    (word) =>
      axisColumns.find(({ words }) => isPart(words) && hasWord(words, word))
        ?.index ?? []
  );
  const hemisphereIndex = columns.findIndex(
    (words) => words.join('') === hemisphereLetters
  );
  if (hemisphereIndex >= 0) partIndexes.push(hemisphereIndex);
  return {
    indexes: [main.index, ...partIndexes],
    isNegated:
      hasWord(main.words, /^(?:s|south|w|west)$/) &&
      // "Latitude (N/S)" and "Latitude (D M S)" name no hemisphere.
      !hasWord(main.words, /^(?:n|north|e|east|m|negative|neg)$/),
  };
}

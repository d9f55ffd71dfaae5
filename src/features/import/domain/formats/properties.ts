import { listNameIndexes } from '../header-words';
import { findHeightColumn, type SourceHeight } from '../height-column';

/** The names and values of a feature's custom data. */
export type Properties = readonly (readonly [string, string])[];

/** Returns an empty string when no property holds a name. */
export function findNameProperty(properties: Properties): string {
  const names = listNameIndexes(properties.map(([title]) => title)).map(
    (index) => properties[index]![1]
  );
  return names.find((name) => name.trim() !== '') ?? '';
}

export function findHeightProperty(
  properties: Properties
): SourceHeight | null {
  const getValue = (index: number) => properties[index]![1].trim();
  const found = findHeightColumn(
    properties.map(([title]) => title),
    (index) => [getValue(index)]
  );
  return (
    found && {
      text: getValue(found.index),
      column: found.column,
      decimalSeparator: '.',
    }
  );
}

import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';

/** GDAL's geotransform. `x` and `y` are the outer corner of the first cell. */
export type AffineTransform = readonly [
  x: number,
  stepX: number,
  rowSkew: number,
  y: number,
  columnSkew: number,
  stepY: number,
];

/** What GDAL, QGIS and ArcGIS store beside a file instead of in it. */
export interface AuxXml {
  readonly wkt?: string;
  readonly transform?: AffineTransform;
  readonly noData?: number;
  readonly scale?: number;
  readonly offset?: number;
  readonly unitName?: string;
}

/** Reads `<rasterPath>.aux.xml`, if there is one. @throws {Error} It is malformed, and so may hide a scale. */
export async function readAuxXml(rasterPath: string): Promise<AuxXml> {
  const path = `${rasterPath}.aux.xml`;
  if (!existsSync(path)) return {};
  const document = parseXml((await readFile(path, 'utf8')).trim());

  function findText(tagName: string): string | undefined {
    const [element] = document.getElementsByTagName(tagName);
    return element?.textContent?.trim() || undefined;
  }
  function findNumber(tagName: string): number | undefined {
    const text = findText(tagName);
    return text === undefined ? undefined : Number(text);
  }

  return {
    wkt: findText('SRS'),
    transform: findText('GeoTransform')?.split(',').map(Number) as
      AffineTransform | undefined,
    noData: findNumber('NoDataValue'),
    scale: findNumber('Scale'),
    offset: findNumber('Offset'),
    unitName: findText('UnitType'),
  };
}

function parseXml(text: string) {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(
      text,
      'text/xml'
    );
  } catch (cause) {
    throw new Error('its .aux.xml file is not valid XML', { cause });
  }
}

import { toXml } from 'xast-util-to-xml';
import { x } from 'xastscript';

import { formatInvariant } from '@/core/units/format-number';
import type { AntennaHeight } from '@/core/units/length';

import { removeNonTextCharacters } from './plain-text';

export type XmlElement = ReturnType<typeof buildName>;

/** About 0.1 m, which is what a site stores. */
export const COORDINATE_DECIMAL_COUNT = 6;
/** Any whole number of feet is exact. */
const HEIGHT_DECIMAL_COUNT = 4;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

export function serializeElement(element: XmlElement): string {
  // The serialiser leaves ">" unescaped, and XML forbids "]]>" in text.
  return toXml(element).replace(/]]>/g, ']]&gt;');
}

export function buildName(name: string) {
  return x('name', removeNonTextCharacters(name));
}

/** The custom field from which import reads an antenna's height. */
export function createHeightField({ heightM, heightRef }: AntennaHeight) {
  return {
    name: heightRef === 'AMSL' ? 'antenna_height_amsl_m' : 'antenna_height_m',
    value: formatInvariant(heightM, HEIGHT_DECIMAL_COUNT),
  };
}

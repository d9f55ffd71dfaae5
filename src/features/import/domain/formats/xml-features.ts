import { Parser } from 'htmlparser2';
import { err, ok } from 'neverthrow';

import type { TimeSlicer } from '@/core/helpers/time-slicer';

import type { FeaturesResult } from '../source-feature';
import { createGpxReader } from './gpx';
import { createKmlReader } from './kml';
import type { XmlReader } from './xml-reader';

const CHUNK_LENGTH = 16_384;
/** Far deeper than any folder structure. The parser's time grows with the depth. */
const MAX_DEPTH = 200;

/**
 * Reads GPX or KML as a stream: a tree of a long track would block Hermes for many seconds.
 * The parser expands no custom entity and loads nothing.
 */
export async function readXmlFeatures(
  text: string,
  slicer: TimeSlicer
): Promise<FeaturesResult> {
  const path: string[] = [];
  let reader: XmlReader | null | undefined;
  let elementText = '';
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        if (reader === undefined) reader = createReader(name);
        reader?.openElement(name, attributes);
        path.push(name);
        elementText = '';
      },
      ontext(chunk) {
        elementText += chunk;
      },
      onclosetag() {
        const name = path.pop() ?? '';
        reader?.closeElement(name, path[path.length - 1] ?? '', elementText);
        elementText = '';
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true }
  );

  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    parser.write(text.slice(start, start + CHUNK_LENGTH));
    if (reader === null || path.length > MAX_DEPTH) break;
    await slicer.yieldIfDue();
  }
  if (!reader) return err({ key: 'importUnknownFormat' });
  if (path.length > 0) return err({ key: 'importDamagedXml' });
  return ok(await reader.listFeatures(slicer));
}

/** Older KML files, and pasted fragments, have no `kml` element. */
function createReader(rootName: string): XmlReader | null {
  if (rootName === 'gpx') return createGpxReader();
  const isKml = ['kml', 'document', 'folder', 'placemark'].includes(rootName);
  return isKml ? createKmlReader() : null;
}

// The images of the map's overlay layers: Lucide icons in white, and the hatch pattern.

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './project-paths';

/** 16 points, at 3 pixels each. */
export const MAP_IMAGE_SIZE_PX = 48;

/** Reads the icon's paths from its source text, because importing it needs React Native. */
function createLucideSvg(iconName: string): string {
  const source = readFileSync(
    path.join(
      REPOSITORY_DIRECTORY,
      `node_modules/lucide-react-native/dist/esm/icons/${iconName}.mjs`
    ),
    'utf8'
  );
  const elements = [
    ...source.matchAll(/"(path|circle|rect)",\s*\{([^}]*)\}/g),
  ].map(
    ([, tag, attributes = '']) =>
      `<${tag} ${attributes.replaceAll(': ', '=').replaceAll('",', '"')}/>`
  );
  return `<svg viewBox="0 0 24 24" fill="none" stroke="#FFFFFF" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`;
}

export const MAP_SVG_BY_FILE_NAME = {
  'map/tower.png': createLucideSvg('radio-tower'),
  'map/flag.png': createLucideSvg('flag'),
  'map/building.png': createLucideSvg('building'),
  'map/tree.png': createLucideSvg('tree-pine'),
  // A mid grey, which shows on the light map, the dark map and imagery.
  'map/hatch.png':
    '<svg viewBox="0 0 16 16"><path d="M-8 16 16-8M-8 24 24-8M0 24 24 0" stroke="#7C8492" stroke-width="1.2"/></svg>',
};

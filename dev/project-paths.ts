import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
export const PREVIEW_DIRECTORY = path.join(__dirname, 'preview');
export const TERRAIN_DIRECTORY = path.join(__dirname, 'terrain');
export const GAZETTEER_PATH = path.join(
  REPOSITORY_DIRECTORY,
  'assets/gazetteer.data'
);

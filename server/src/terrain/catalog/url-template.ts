import { formatTileName, type TileId } from '../tile';

/** Replaces `{tile}` (N37W106), `{lat}` (N37) and `{lon}` (W106). */
export function expandUrlTemplate(template: string, id: TileId): string {
  const name = formatTileName(id);
  return template
    .replaceAll('{tile}', name)
    .replaceAll('{lat}', name.slice(0, 3))
    .replaceAll('{lon}', name.slice(3));
}

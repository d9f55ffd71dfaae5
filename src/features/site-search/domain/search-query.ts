import type { GeoPoint } from '@ridgelink/protocol';

export interface SearchArea {
  readonly center: GeoPoint;
  readonly radiusM: number;
}

/** A place to reach. A site is held by ID, so that the query follows its edits. */
export type Target = {
  /** For a site, the site's ID. */
  readonly id: string;
  /** Targets that share a group count as one, by their best member. */
  readonly group?: number;
} & (
  | { readonly type: 'site' }
  /** The mobile station at `position`. */
  | {
      readonly type: 'point';
      readonly name: string;
      readonly position: GeoPoint;
    }
);

export interface SearchQuery {
  readonly purpose: 'site' | 'relay' | 'nextSite';
  /** Without any, candidates rank by the area that they cover. */
  readonly targets: readonly Target[];
  /** The site whose radio is placed. Null selects the transmitter's. */
  readonly radioSiteId: string | null;
  /** Above the ground. Null selects the height of that radio. */
  readonly mastHeightM: number | null;
  /** Null selects an area around the targets. */
  readonly areaLimit: SearchArea | null;
}

export const EMPTY_QUERY: SearchQuery = {
  purpose: 'site',
  targets: [],
  radioSiteId: null,
  mastHeightM: null,
  areaLimit: null,
};

/** `items` by group, in order of first appearance. An item without a group is alone in its own. */
export function groupTargets<Item extends Pick<Target, 'id' | 'group'>>(
  items: readonly Item[]
): Item[][] {
  const itemsByKey = new Map<string | number, Item[]>();
  for (const item of items) {
    const key = item.group ?? item.id;
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
  }
  return [...itemsByKey.values()];
}

import type { MapIconName } from '@/core/services/map-layers';

/** Pixels of each image for one point. */
export const MAP_IMAGE_SCALE = 3;

/** The images that overlay layers name. `npm run generate:icons` draws them. */
export const MAP_IMAGES: Record<MapIconName | 'hatch', number> = {
  tower: require('../../../assets/map/tower.png'),
  flag: require('../../../assets/map/flag.png'),
  building: require('../../../assets/map/building.png'),
  tree: require('../../../assets/map/tree.png'),
  hatch: require('../../../assets/map/hatch.png'),
};

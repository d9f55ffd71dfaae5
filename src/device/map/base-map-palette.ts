/** The base map's colours. They are muted, so that saturated colour belongs to the overlays. */
export const BASE_MAP_PALETTES = {
  light: {
    land: '#ECECE3',
    woodland: '#DCE5D3',
    water: '#C9DAE6',
    shadow: '#6F7A68',
    highlight: '#FFFFFA',
    contour: '#B9B7A5',
    road: '#FFFFFF',
    boundary: '#B4B6AE',
    label: '#4D535C',
    space: '#F3F4F8',
  },
  dark: {
    land: '#232830',
    woodland: '#232C2F',
    water: '#141B26',
    shadow: '#07090D',
    highlight: '#4C5564',
    contour: '#465060',
    road: '#3D4451',
    boundary: '#4D5563',
    label: '#AAB2BF',
    space: '#080A0E',
  },
} as const;

export type BaseMapPalette = Record<
  keyof typeof BASE_MAP_PALETTES.light,
  string
>;

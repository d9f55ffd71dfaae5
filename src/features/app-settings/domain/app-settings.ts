import type { BaseMap } from '@/core/services/map-view';
import { defaultMapColors } from '@/core/theme/palettes';
import { mapOverlays } from '@/core/theme/tokens';
import type { LengthSystem } from '@/core/units/length';
import type { PowerUnit } from '@/core/units/power';

export const MAP_MODES = ['flat', 'globe'] as const;
export const BASE_MAPS = ['relief', 'satellite'] as const satisfies BaseMap[];
/** The ramp between the user's two colours, or the colours of the verdicts. */
export const HEAT_PALETTES = ['custom', 'verdict'] as const;

/** What belongs to the device and not to a project. */
export interface AppSettings {
  /** Null selects the built-in server. */
  readonly serverUrl: string | null;
  readonly outlineColor: string;
  readonly heatLowColor: string;
  readonly heatHighColor: string;
  readonly heatMode: 'margin' | 'absolute';
  /** Applies in margin mode. */
  readonly heatPalette: (typeof HEAT_PALETTES)[number];
  /** From 0 to 1. */
  readonly heatOpacity: number;
  readonly mapMode: (typeof MAP_MODES)[number];
  readonly baseMap: BaseMap;
  /** Shows the terrain in 3-D. */
  readonly isTilted: boolean;
  readonly lengthSystem: LengthSystem;
  readonly powerUnit: PowerUnit;
}

export const DEFAULT_SETTINGS: AppSettings = {
  serverUrl: null,
  ...defaultMapColors,
  heatMode: 'margin',
  heatPalette: 'custom',
  heatOpacity: mapOverlays.heatOpacity,
  mapMode: 'flat',
  baseMap: 'relief',
  isTilted: false,
  lengthSystem: 'imperial',
  powerUnit: 'W',
};

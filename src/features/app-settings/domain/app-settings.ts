import { defaultMapColors } from '@/core/theme/palettes';
import type { LengthSystem } from '@/core/units/length';
import type { PowerUnit } from '@/core/units/power';

/** What belongs to the device and not to a project. */
export interface AppSettings {
  /** Null selects the built-in server. */
  readonly serverUrl: string | null;
  readonly outlineColor: string;
  readonly heatLowColor: string;
  readonly heatHighColor: string;
  readonly heatMode: 'margin' | 'absolute';
  readonly mapMode: 'flat' | 'globe';
  readonly lengthSystem: LengthSystem;
  readonly powerUnit: PowerUnit;
}

export const DEFAULT_SETTINGS: AppSettings = {
  serverUrl: null,
  ...defaultMapColors,
  heatMode: 'margin',
  mapMode: 'flat',
  lengthSystem: 'imperial',
  powerUnit: 'W',
};

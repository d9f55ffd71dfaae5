import {
  DEFAULT_MODEL_OPTIONS,
  type GeoPoint,
  type HeightReference,
  type ModelId,
  type ModelOptions,
} from '@ridgelink/protocol';

import { defaultMapColors } from '@/core/theme/palettes';
import type { LengthSystem } from '@/core/units/length';
import type { PowerUnit } from '@/core/units/power';

interface TransmitterConfig {
  readonly heightFt: number;
  readonly heightRef: HeightReference;
  readonly freqMHz: number;
  /** In `powerUnit`. */
  readonly power: number;
  readonly powerUnit: PowerUnit;
  readonly txGainDbi: number;
  readonly txCableLossDb: number;
  readonly rangeMi: number;
}

interface ReceiverConfig {
  readonly altitudeFt: number;
  readonly altitudeRef: HeightReference;
  readonly rxGainDbi: number;
  readonly rxCableLossDb: number;
  readonly sensitivityDbm: number;
}

/** Holds every option, so that a value is preserved across a switch to a model that does not support it. */
export interface ModelConfig extends ModelOptions {
  readonly model: ModelId;
}

export interface RadioConfig {
  readonly transmitter: TransmitterConfig;
  readonly receiver: ReceiverConfig;
  readonly model: ModelConfig;
}

export interface SavedSite {
  /** Unique among the saved sites. */
  readonly name: string;
  readonly position: GeoPoint;
  readonly radio: RadioConfig;
}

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

/** Everything that is stored on the device. */
export interface Preferences {
  readonly transmitterPosition: GeoPoint | null;
  readonly radio: RadioConfig;
  readonly settings: AppSettings;
  readonly sites: readonly SavedSite[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  transmitterPosition: null,
  radio: {
    transmitter: {
      heightFt: 50,
      heightRef: 'AGL',
      freqMHz: 450,
      power: 5,
      powerUnit: 'W',
      txGainDbi: 3,
      txCableLossDb: 0,
      rangeMi: 15,
    },
    receiver: {
      altitudeFt: 6,
      altitudeRef: 'AGL',
      rxGainDbi: 0,
      rxCableLossDb: 0,
      sensitivityDbm: -110,
    },
    model: { model: 'itm', ...DEFAULT_MODEL_OPTIONS },
  },
  sites: [],
  settings: {
    serverUrl: null,
    ...defaultMapColors,
    heatMode: 'margin',
    mapMode: 'flat',
    lengthSystem: 'imperial',
    powerUnit: 'W',
  },
};

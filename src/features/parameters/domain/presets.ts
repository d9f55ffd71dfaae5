import type { Surroundings } from '@ridgelink/protocol';

import { isSameRadio } from '@/features/project/domain/radio';
import type { SiteParameters } from '@/features/project/domain/site-parameters';

import { RADIO_PRESETS, type RadioPresetId } from './radio-presets';

interface SystemPreset {
  readonly freqMHz: number;
  readonly transmitter: RadioPresetId;
  readonly receiver: RadioPresetId;
  /** For a system whose antennas are always sited in the same way. */
  readonly surroundings?: Surroundings;
}

export const PRESET_IDS = [
  'repeater2m',
  'repeater70cm',
  'gmrs',
  'meshtastic915',
  'meshtastic868',
  'lora868',
  'lora915',
  'pointToPoint',
  'drone',
] as const;
export type PresetId = (typeof PRESET_IDS)[number];

/** A frequency and both radios. Heights, range and model belong to the site, so a preset does not change them. */
export const PRESETS: Record<PresetId, SystemPreset> = {
  repeater2m: {
    freqMHz: 146.94,
    transmitter: 'repeater2m',
    receiver: 'handheld',
  },
  repeater70cm: {
    freqMHz: 444,
    transmitter: 'repeater70cm',
    receiver: 'handheld',
  },
  gmrs: { freqMHz: 462.675, transmitter: 'gmrsBase', receiver: 'handheld' },
  meshtastic915: {
    freqMHz: 906.875,
    transmitter: 'longFast',
    receiver: 'longFast',
  },
  meshtastic868: {
    freqMHz: 869.525,
    transmitter: 'longFast',
    receiver: 'longFast',
  },
  lora868: { freqMHz: 868.1, transmitter: 'lora868', receiver: 'lora868' },
  lora915: { freqMHz: 915, transmitter: 'lora915', receiver: 'lora915' },
  pointToPoint: {
    freqMHz: 5800,
    transmitter: 'bridge',
    receiver: 'bridge',
    surroundings: 'open',
  },
  drone: { freqMHz: 2440, transmitter: 'droneController', receiver: 'drone' },
};

export function findMatchingPreset({
  propagation,
  station,
  mobile,
}: SiteParameters): PresetId | undefined {
  return PRESET_IDS.find((presetId) => {
    const { freqMHz, transmitter, receiver } = PRESETS[presetId];
    return (
      propagation.freqMHz === freqMHz &&
      isSameRadio(station, RADIO_PRESETS[transmitter]) &&
      isSameRadio(mobile, RADIO_PRESETS[receiver])
    );
  });
}

export function applyPreset<Values extends SiteParameters>(
  values: Values,
  presetId: PresetId
): Values {
  const preset = PRESETS[presetId];
  const previousId = findMatchingPreset(values);
  // The surroundings that one preset chose must not make the next one optimistic.
  const isPresetSurroundings = previousId && PRESETS[previousId].surroundings;
  const surroundings = preset.surroundings ?? (isPresetSurroundings && 'mixed');
  const siting = surroundings && { surroundings };
  return {
    ...values,
    propagation: { ...values.propagation, freqMHz: preset.freqMHz },
    station: {
      ...values.station,
      ...RADIO_PRESETS[preset.transmitter],
      ...siting,
    },
    mobile: { ...values.mobile, ...RADIO_PRESETS[preset.receiver], ...siting },
  };
}

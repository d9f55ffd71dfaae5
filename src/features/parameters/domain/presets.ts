import { convertPower } from '@/core/units/power';

import { type Draft, evaluateDraft, setNumbers } from './draft';

export const PRESET_IDS = [
  'repeater2m',
  'repeater70cm',
  'gmrs',
  'lora868',
  'lora915',
  'pointToPoint',
  'drone',
] as const;
export type PresetId = (typeof PRESET_IDS)[number];

interface RadioPreset {
  readonly freqMHz: number;
  readonly powerW: number;
  readonly txGainDbi: number;
  readonly txCableLossDb: number;
  readonly rxGainDbi: number;
  readonly rxCableLossDb: number;
  readonly sensitivityDbm: number;
}

/** Typical equipment. Heights, range and model belong to the site, so a preset does not change them. */
export const PRESETS: Record<PresetId, RadioPreset> = {
  repeater2m: {
    freqMHz: 146.94,
    powerW: 50,
    txGainDbi: 6,
    txCableLossDb: 2,
    rxGainDbi: 0,
    rxCableLossDb: 0,
    sensitivityDbm: -116,
  },
  repeater70cm: {
    freqMHz: 444,
    powerW: 40,
    txGainDbi: 8,
    txCableLossDb: 3,
    rxGainDbi: 0,
    rxCableLossDb: 0,
    sensitivityDbm: -116,
  },
  gmrs: {
    freqMHz: 462.675,
    powerW: 15,
    txGainDbi: 5,
    txCableLossDb: 1.5,
    rxGainDbi: 0,
    rxCableLossDb: 0,
    sensitivityDbm: -116,
  },
  lora868: {
    freqMHz: 868.1,
    powerW: 0.025,
    txGainDbi: 2,
    txCableLossDb: 0,
    rxGainDbi: 2,
    rxCableLossDb: 0,
    sensitivityDbm: -130,
  },
  lora915: {
    freqMHz: 915,
    powerW: 0.158,
    txGainDbi: 3,
    txCableLossDb: 0,
    rxGainDbi: 2,
    rxCableLossDb: 0,
    sensitivityDbm: -130,
  },
  pointToPoint: {
    freqMHz: 5800,
    powerW: 0.25,
    txGainDbi: 23,
    txCableLossDb: 0,
    rxGainDbi: 23,
    rxCableLossDb: 0,
    sensitivityDbm: -80,
  },
  drone: {
    freqMHz: 2440,
    powerW: 0.25,
    txGainDbi: 5,
    txCableLossDb: 0,
    rxGainDbi: 2,
    rxCableLossDb: 0,
    sensitivityDbm: -100,
  },
};

export function applyPreset(draft: Draft, presetId: PresetId): Draft {
  const { powerW, ...numbers } = PRESETS[presetId];
  return setNumbers(draft, {
    ...numbers,
    power: convertPower(powerW, 'W', draft.powerUnit),
  });
}

/** The preset whose values the draft holds, if any. */
export function findMatchingPreset(draft: Draft): PresetId | null {
  const serializeNumbers = (candidate: Draft) =>
    Object.values(evaluateDraft(candidate).numbers)
      .map((value) => value.toFixed(6))
      .join();
  const currentNumbers = serializeNumbers(draft);
  return (
    PRESET_IDS.find(
      (presetId) =>
        serializeNumbers(applyPreset(draft, presetId)) === currentNumbers
    ) ?? null
  );
}

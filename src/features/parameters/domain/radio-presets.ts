import { convertPower } from '@/core/units/power';
import type { Radio } from '@/features/project/domain/radio';

function createRadio(
  powerW: number,
  gainDbi: number,
  cableLossDb: number,
  sensitivityDbm: number
): Radio {
  return {
    powerDbm: convertPower(powerW, 'W', 'dBm'),
    gainDbi,
    cableLossDb,
    sensitivityDbm,
  };
}

/** A 22 dBm node. The sensitivity is that power less the modem preset's published link budget. */
function createMeshtasticRadio(linkBudgetDb: number): Radio {
  const powerDbm = 22;
  return {
    powerDbm,
    gainDbi: 2,
    cableLossDb: 0,
    sensitivityDbm: powerDbm - linkBudgetDb,
  };
}

/** Typical equipment for one end of a link. */
export const RADIO_PRESETS = {
  handheld: createRadio(5, 0, 0, -116),
  mobile: createRadio(25, 3, 1, -116),
  repeater2m: createRadio(50, 6, 2, -116),
  repeater70cm: createRadio(40, 8, 3, -116),
  gmrsBase: createRadio(15, 5, 1.5, -116),
  lora868: createRadio(0.025, 2, 0, -130),
  lora915: createRadio(0.158, 2, 0, -130),
  bridge: createRadio(0.25, 23, 0, -80),
  droneController: createRadio(0.25, 5, 0, -100),
  drone: createRadio(0.1, 2, 0, -100),
  longSlow: createMeshtasticRadio(158.5),
  longModerate: createMeshtasticRadio(156),
  longFast: createMeshtasticRadio(153),
  mediumSlow: createMeshtasticRadio(150.5),
  mediumFast: createMeshtasticRadio(148),
  shortSlow: createMeshtasticRadio(145.5),
  shortFast: createMeshtasticRadio(143),
  shortTurbo: createMeshtasticRadio(140),
};

export type RadioPresetId = keyof typeof RADIO_PRESETS;

export const RADIO_PRESET_IDS = Object.keys(RADIO_PRESETS) as RadioPresetId[];

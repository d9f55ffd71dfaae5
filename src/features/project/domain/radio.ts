import type { ValuesOf } from './parameter-declaration';
import { STATION_PARAMETERS } from './parameters';

/** A station's equipment, without what belongs to its position. */
export const RADIO_PARAMETERS = {
  powerDbm: STATION_PARAMETERS.powerDbm,
  gainDbi: STATION_PARAMETERS.gainDbi,
  cableLossDb: STATION_PARAMETERS.cableLossDb,
  sensitivityDbm: STATION_PARAMETERS.sensitivityDbm,
};

export type Radio = ValuesOf<typeof RADIO_PARAMETERS>;

export interface SavedRadio extends Radio {
  /** Unique among the saved radios. */
  readonly name: string;
}

/** Copies only the radio's fields, since a `Station` is a `Radio` too. */
export function copyRadio(radio: Radio): Radio {
  const { powerDbm, gainDbi, cableLossDb, sensitivityDbm } = radio;
  return { powerDbm, gainDbi, cableLossDb, sensitivityDbm };
}

/** Ignores the floating-point error of a power's unit conversion. */
export function isSameRadio(radio: Radio, otherRadio: Radio): boolean {
  const serializeRadio = (candidate: Radio) =>
    Object.values(copyRadio(candidate))
      .map((value) => value?.toFixed(6))
      .join();
  return serializeRadio(radio) === serializeRadio(otherRadio);
}

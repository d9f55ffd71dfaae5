import {
  AREA_TYPES,
  CLUTTER_TYPES,
  createRangeSchema,
  GROUND_TYPES,
  HEIGHT_REFERENCES,
  MODEL_IDS,
  POLARIZATIONS,
} from '@ridgelink/protocol';
import * as z from 'zod';

import { parseJson } from '@/core/helpers/parse-json';
import { formatPosition } from '@/core/units/format-number';
import { LENGTH_SYSTEMS } from '@/core/units/length';
import { POWER_UNITS } from '@/core/units/power';

import { CONFIG_LIMITS, isValidPower } from '../domain/config-limits';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { normalizeServerUrl } from '../domain/server-url';

/** Version 1 lacks `sites` and the cable losses, so it opens with their defaults. */
const FORMAT_VERSION = 2;

const { transmitter, receiver, model } = DEFAULT_PREFERENCES.radio;
const { settings } = DEFAULT_PREFERENCES;

// Each field has its own `catch`, so an invalid one takes its default and the others are preserved.

const positionSchema = z.object({
  lat: createRangeSchema(CONFIG_LIMITS.lat),
  lon: createRangeSchema(CONFIG_LIMITS.lon),
});

/** `power` depends on `powerUnit`, so the two fall back together. */
const powerSchema = z
  .object({ power: z.number(), powerUnit: z.enum(POWER_UNITS) })
  .refine(({ power, powerUnit }) => isValidPower(power, powerUnit))
  .catch({ power: transmitter.power, powerUnit: transmitter.powerUnit });

const transmitterSchema = z
  .object({
    heightFt: createRangeSchema(CONFIG_LIMITS.heightFt).catch(
      transmitter.heightFt
    ),
    heightRef: z.enum(HEIGHT_REFERENCES).catch(transmitter.heightRef),
    freqMHz: createRangeSchema(CONFIG_LIMITS.freqMHz).catch(
      transmitter.freqMHz
    ),
    txGainDbi: createRangeSchema(CONFIG_LIMITS.gainDbi).catch(
      transmitter.txGainDbi
    ),
    txCableLossDb: createRangeSchema(CONFIG_LIMITS.cableLossDb).catch(
      transmitter.txCableLossDb
    ),
    rangeMi: createRangeSchema(CONFIG_LIMITS.rangeMi).catch(
      transmitter.rangeMi
    ),
  })
  .and(powerSchema);

const receiverSchema = z.object({
  altitudeFt: createRangeSchema(CONFIG_LIMITS.heightFt).catch(
    receiver.altitudeFt
  ),
  altitudeRef: z.enum(HEIGHT_REFERENCES).catch(receiver.altitudeRef),
  rxGainDbi: createRangeSchema(CONFIG_LIMITS.gainDbi).catch(receiver.rxGainDbi),
  rxCableLossDb: createRangeSchema(CONFIG_LIMITS.cableLossDb).catch(
    receiver.rxCableLossDb
  ),
  sensitivityDbm: createRangeSchema(CONFIG_LIMITS.sensitivityDbm).catch(
    receiver.sensitivityDbm
  ),
});

const modelSchema = z.object({
  model: z.enum(MODEL_IDS).catch(model.model),
  polarization: z.enum(POLARIZATIONS).catch(model.polarization),
  groundType: z.enum(GROUND_TYPES).catch(model.groundType),
  clutter: z.enum(CLUTTER_TYPES).catch(model.clutter),
  areaType: z.enum(AREA_TYPES).catch(model.areaType),
  rainRateMmH: createRangeSchema(CONFIG_LIMITS.rainRateMmH).catch(
    model.rainRateMmH
  ),
});

const radioSchema = z
  .object({
    transmitter: transmitterSchema.catch(transmitter),
    receiver: receiverSchema.catch(receiver),
    model: modelSchema.catch(model),
  })
  .catch(DEFAULT_PREFERENCES.radio);

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

const settingsSchema = z.object({
  serverUrl: z
    .string()
    .refine((url) => normalizeServerUrl(url).isOk())
    .nullable()
    .catch(settings.serverUrl),
  outlineColor: colorSchema.catch(settings.outlineColor),
  heatLowColor: colorSchema.catch(settings.heatLowColor),
  heatHighColor: colorSchema.catch(settings.heatHighColor),
  heatMode: z.enum(['margin', 'absolute']).catch(settings.heatMode),
  mapMode: z.enum(['flat', 'globe']).catch(settings.mapMode),
  lengthSystem: z.enum(LENGTH_SYSTEMS).catch(settings.lengthSystem),
  powerUnit: z.enum(POWER_UNITS).catch(settings.powerUnit),
});

/** A site without a valid position is dropped. One without a name is named after its position. */
const sitesSchema = z
  .array(
    z
      .object({
        name: z.string().catch(''),
        position: positionSchema,
        radio: radioSchema,
      })
      .transform((site) => ({
        ...site,
        name: site.name || formatPosition(site.position),
      }))
      .nullable()
      .catch(null)
  )
  .transform((sites): Preferences['sites'] =>
    sites.filter((site) => site !== null)
  );

const preferencesSchema = z
  .object({
    transmitterPosition: positionSchema.nullable().catch(null),
    radio: radioSchema,
    settings: settingsSchema.catch(settings),
    sites: sitesSchema.catch([]),
  })
  .catch(DEFAULT_PREFERENCES);

export function decodePreferences(text: string): Preferences {
  return preferencesSchema.parse(parseJson(text));
}

export function encodePreferences({
  transmitterPosition,
  radio,
  settings,
  sites,
}: Preferences): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    transmitterPosition,
    radio,
    settings,
    sites,
  });
}

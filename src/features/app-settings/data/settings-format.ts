import * as z from 'zod';

import type { DocumentFormat } from '@/core/storage/stored-document';
import { LENGTH_SYSTEMS } from '@/core/units/length';
import { POWER_UNITS } from '@/core/units/power';

import {
  type AppSettings,
  BASE_MAPS,
  DEFAULT_SETTINGS,
  HEAT_PALETTES,
  MAP_MODES,
} from '../domain/app-settings';
import { normalizeServerUrl } from '../domain/server-url';

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

/** Each field has its own `catch`, so an invalid one takes its default and the others are preserved. */
const settingsSchema = z.object({
  serverUrl: z
    .string()
    .refine((url) => normalizeServerUrl(url).isOk())
    .nullable()
    .catch(DEFAULT_SETTINGS.serverUrl),
  outlineColor: colorSchema.catch(DEFAULT_SETTINGS.outlineColor),
  heatLowColor: colorSchema.catch(DEFAULT_SETTINGS.heatLowColor),
  heatHighColor: colorSchema.catch(DEFAULT_SETTINGS.heatHighColor),
  heatMode: z.enum(['margin', 'absolute']).catch(DEFAULT_SETTINGS.heatMode),
  heatPalette: z.enum(HEAT_PALETTES).catch(DEFAULT_SETTINGS.heatPalette),
  heatOpacity: z.number().min(0).max(1).catch(DEFAULT_SETTINGS.heatOpacity),
  mapMode: z.enum(MAP_MODES).catch(DEFAULT_SETTINGS.mapMode),
  baseMap: z.enum(BASE_MAPS).catch(DEFAULT_SETTINGS.baseMap),
  isTilted: z.boolean().catch(DEFAULT_SETTINGS.isTilted),
  lengthSystem: z.enum(LENGTH_SYSTEMS).catch(DEFAULT_SETTINGS.lengthSystem),
  powerUnit: z.enum(POWER_UNITS).catch(DEFAULT_SETTINGS.powerUnit),
});

export const SETTINGS_FORMAT: DocumentFormat<AppSettings> = {
  key: 'settings',
  migrations: [
    // Version 2 changed no setting.
    (fields) => fields,
    // Version 3 is the `settings` field of version 2.
    (fields) => z.looseObject({}).catch({}).parse(fields.settings),
  ],
  schema: settingsSchema,
  createDefault: () => DEFAULT_SETTINGS,
};

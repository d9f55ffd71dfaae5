import {
  clampToRange,
  createRangeSchema,
  LIMITS,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type NumberRange,
} from '@ridgelink/protocol';
import * as z from 'zod';

import type { StoredFields } from '@/core/storage/stored-document';
import { formatPosition } from '@/core/units/format-number';
import { convertPower, POWER_UNITS } from '@/core/units/power';

import { createUniqueName } from '../domain/names';
import { MAX_SITE_COUNT } from '../domain/project';

// A migration only renames, regroups and converts. The current schema then validates each value,
// and gives a damaged or absent one its default.

const fieldsSchema = z.looseObject({}).catch({});
const radioSchema = z
  .object({
    transmitter: fieldsSchema,
    receiver: fieldsSchema,
    model: fieldsSchema,
  })
  .catch({ transmitter: {}, receiver: {}, model: {} });
const positionSchema = z
  .object({
    lat: createRangeSchema(LIMITS.lat),
    lon: createRangeSchema(LIMITS.lon),
  })
  .nullable()
  .catch(null);
const powerSchema = z.object({
  power: z.number(),
  powerUnit: z.enum(POWER_UNITS),
});

const version2Schema = z.object({
  transmitterPosition: positionSchema,
  radio: radioSchema,
  settings: fieldsSchema,
  sites: z
    .array(
      z
        .object({
          name: z.string().catch(''),
          position: positionSchema,
          radio: radioSchema,
        })
        .nullable()
        .catch(null)
    )
    .catch([]),
});

/** Larger than the floating-point error of a conversion at a limit. */
const CONVERSION_TOLERANCE = 1e-6;

/** Version 2 added the cable losses and the saved sites. */
export function migrateVersion1(fields: StoredFields): StoredFields {
  const { transmitter, receiver, model } = radioSchema.parse(fields.radio);
  return {
    ...fields,
    radio: {
      transmitter: { ...transmitter, txCableLossDb: 0 },
      receiver: { ...receiver, rxCableLossDb: 0 },
      model,
    },
    sites: [],
  };
}

function convertLength(
  value: unknown,
  metersPerUnit: number,
  range: NumberRange
) {
  if (typeof value !== 'number') return undefined;
  const lengthM = value * metersPerUnit;
  const clampedM = clampToRange(lengthM, range);
  return Math.abs(clampedM - lengthM) < CONVERSION_TOLERANCE
    ? clampedM
    : undefined;
}

function convertPowerFields(transmitter: StoredFields, defaultUnit: unknown) {
  const parsed = powerSchema.safeParse(transmitter);
  if (!parsed.success) return {};
  const { power, powerUnit } = parsed.data;
  return {
    powerDbm: convertPower(power, powerUnit, 'dBm'),
    powerUnit: powerUnit === defaultUnit ? null : powerUnit,
  };
}

function convertRadio(
  { transmitter, receiver, model }: z.infer<typeof radioSchema>,
  defaultPowerUnit: unknown
) {
  const { sensitivityDbm } = receiver;
  return {
    station: {
      heightM: convertLength(
        transmitter.heightFt,
        METERS_PER_FOOT,
        LIMITS.heightM
      ),
      heightRef: transmitter.heightRef,
      surroundings: 'mixed',
      ...convertPowerFields(transmitter, defaultPowerUnit),
      gainDbi: transmitter.txGainDbi,
      cableLossDb: transmitter.txCableLossDb,
      // A transmitter had no sensitivity. Its receiver's is of the same radio system.
      sensitivityDbm,
    },
    rangeM: convertLength(transmitter.rangeMi, METERS_PER_MILE, LIMITS.rangeM),
    propagation: {
      freqMHz: transmitter.freqMHz,
      ...model,
      reliabilityPercent: 50,
      // A climate would change the request of a P.530 site.
      climate: 'none',
    },
    mobile: {
      heightM: convertLength(
        receiver.altitudeFt,
        METERS_PER_FOOT,
        LIMITS.heightM
      ),
      heightRef: receiver.altitudeRef,
      surroundings: 'mixed',
      powerDbm: null,
      gainDbi: receiver.rxGainDbi,
      cableLossDb: receiver.rxCableLossDb,
      sensitivityDbm,
    },
  };
}

function isSameJson(value: unknown, otherValue: unknown): boolean {
  return JSON.stringify(value) === JSON.stringify(otherValue);
}

/**
 * Version 3 holds projects. The current parameters become the first project's, and each saved site
 * overrides those in which it differs. Sites beyond the limit go into further projects.
 */
export function migrateVersion2(fields: StoredFields): StoredFields {
  const stored = version2Schema.parse(fields);
  const { powerUnit } = stored.settings;
  const { propagation, mobile } = convertRadio(stored.radio, powerUnit);

  function convertSetup(radio: z.infer<typeof radioSchema>) {
    const setup = convertRadio(radio, powerUnit);
    return {
      ...setup,
      propagation: isSameJson(setup.propagation, propagation)
        ? null
        : setup.propagation,
      mobile: isSameJson(setup.mobile, mobile) ? null : setup.mobile,
    };
  }

  const names: string[] = [];
  const sites = stored.sites.flatMap((site, index) => {
    if (!site?.position) return [];
    const name = createUniqueName(
      site.name || formatPosition(site.position),
      names
    );
    names.push(name);
    return {
      id: `site-${index + 1}`,
      name,
      position: site.position,
      isVisible: true,
      ...convertSetup(site.radio),
    };
  });

  const pendingSetup = convertSetup(stored.radio);
  const transmitter = stored.transmitterPosition && {
    id: 'site-0',
    name: null,
    position: stored.transmitterPosition,
    isVisible: true,
    ...pendingSetup,
  };
  const firstSites = sites.slice(0, MAX_SITE_COUNT);
  const loadedSite = firstSites.find((site) =>
    isSameJson({ ...site, id: transmitter?.id, name: null }, transmitter)
  );

  const projectCount = Math.max(1, Math.ceil(sites.length / MAX_SITE_COUNT));
  const [firstProject, ...otherProjects] = Array.from(
    { length: projectCount },
    (_, index) => ({
      id: `project-${index + 1}`,
      name: index === 0 ? null : names[index * MAX_SITE_COUNT],
      propagation,
      mobile,
      sites: sites.slice(index * MAX_SITE_COUNT, (index + 1) * MAX_SITE_COUNT),
      routes: [],
      activeSiteId: null,
      pendingSetup,
    })
  );
  return {
    projects: [
      {
        ...firstProject,
        sites:
          transmitter && !loadedSite
            ? [...firstSites, transmitter]
            : firstSites,
        activeSiteId: (loadedSite ?? transmitter)?.id ?? null,
      },
      ...otherProjects,
    ],
    openProjectId: 'project-1',
  };
}

import { createRangeSchema, LIMITS } from '@ridgelink/protocol';
import * as z from 'zod';

import { OBSTACLE_PARAMETERS } from '../domain/obstacle';
import { createDefaultValues } from '../domain/parameter-declaration';
import {
  DEFAULT_MOBILE_STATION,
  DEFAULT_PROPAGATION,
  DEFAULT_SITE_STATION,
  PROPAGATION_PARAMETERS,
  STATION_PARAMETERS,
  SWEEP_PARAMETERS,
} from '../domain/parameters';
import { DEFAULT_SITE_SETUP, findSite, type Project } from '../domain/project';
import { RADIO_PARAMETERS, type SavedRadio } from '../domain/radio';
import { createGroupSchema, type Recovery } from './parameter-schema';

const idSchema = z.string().min(1);
const nameSchema = z.string().min(1);
const positionSchema = z.object({
  lat: createRangeSchema(LIMITS.lat),
  lon: createRangeSchema(LIMITS.lon),
});

/** With a lenient `recover`, an invalid item is dropped and the others are preserved. */
function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  recover: Recovery
) {
  const itemsSchema = z
    .array(recover<Item | null>(itemSchema, null))
    .transform((items) => items.filter((item) => item !== null));
  return recover(itemsSchema, []);
}

export function createRadiosSchema(recover: Recovery): z.ZodType<SavedRadio[]> {
  const radioSchema = createGroupSchema(
    RADIO_PARAMETERS,
    DEFAULT_MOBILE_STATION,
    recover
  );
  return createListSchema(
    z.object({ name: nameSchema }).and(radioSchema),
    recover
  );
}

export function createProjectSchema(recover: Recovery): z.ZodType<Project> {
  const propagationSchema = createGroupSchema(
    PROPAGATION_PARAMETERS,
    DEFAULT_PROPAGATION,
    recover
  );
  const mobileSchema = createGroupSchema(
    STATION_PARAMETERS,
    DEFAULT_MOBILE_STATION,
    recover
  );
  const setupSchema = z.object({
    station: recover(
      createGroupSchema(STATION_PARAMETERS, DEFAULT_SITE_STATION, recover),
      DEFAULT_SITE_STATION
    ),
    rangeM: recover(
      createRangeSchema(SWEEP_PARAMETERS.rangeM.range),
      DEFAULT_SITE_SETUP.rangeM
    ),
    propagation: recover(propagationSchema.nullable(), null),
    mobile: recover(mobileSchema.nullable(), null),
  });
  const siteSchema = z.object({
    id: idSchema,
    name: nameSchema.nullable(),
    position: positionSchema,
    isVisible: recover(z.boolean(), true),
    ...setupSchema.shape,
  });
  const obstacleSchema = z
    .object({ id: idSchema, position: positionSchema })
    .and(
      createGroupSchema(
        OBSTACLE_PARAMETERS,
        createDefaultValues(OBSTACLE_PARAMETERS),
        recover
      )
    );
  const routeSchema = z.object({
    id: idSchema,
    name: nameSchema,
    segments: z.array(z.array(positionSchema).min(2)).min(1),
  });

  return z
    .object({
      id: idSchema,
      name: recover(nameSchema.nullable(), null),
      propagation: recover(propagationSchema, DEFAULT_PROPAGATION),
      mobile: recover(mobileSchema, DEFAULT_MOBILE_STATION),
      sites: createListSchema(siteSchema, recover),
      routes: createListSchema(routeSchema, recover),
      obstacles: createListSchema(obstacleSchema, recover),
      activeSiteId: recover(idSchema.nullable(), null),
      pendingSetup: recover(setupSchema, DEFAULT_SITE_SETUP),
    })
    .transform((project) => ({
      ...project,
      activeSiteId: findSite(project, project.activeSiteId)?.id ?? null,
    }));
}

import {
  ANTENNA_TABLE_LENGTH,
  createRangeSchema,
  LIMITS,
} from '@ridgelink/protocol';
import * as z from 'zod';

import {
  createDefaultValues,
  type Parameter,
  type ParameterGroup,
  type ValuesOf,
} from '../domain/parameter-declaration';

/** Decides whether an invalid value takes `fallback` or fails the parse. */
export type Recovery = <Value>(
  schema: z.ZodType<Value>,
  fallback: NoInfer<Value>
) => z.ZodType<Value>;

export const recoverWithFallback: Recovery = (schema, fallback) =>
  schema.catch(fallback);

const attenuationsSchema = z
  .array(createRangeSchema(LIMITS.attenuationDb))
  .length(ANTENNA_TABLE_LENGTH);
const patternFileSchema = z.object({
  name: z.string(),
  horizontalDb: attenuationsSchema,
  verticalDb: attenuationsSchema,
});

function createValueSchema(
  parameter: Parameter,
  recover: Recovery
): z.ZodType<unknown> {
  switch (parameter.type) {
    case 'choice':
      return z.literal(parameter.options);
    case 'number': {
      const schema = createRangeSchema(parameter.range);
      return parameter.defaultValue === null ? schema.nullable() : schema;
    }
    case 'group':
      return createGroupSchema(
        parameter.group,
        createDefaultValues(parameter.group),
        recover
      ).nullable();
    case 'patternFile':
      return patternFileSchema.nullable();
  }
}

/** The schema of a group's values, in which each parameter recovers by itself. */
export function createGroupSchema<Group extends ParameterGroup>(
  group: Group,
  fallbacks: NoInfer<ValuesOf<Group>>,
  recover: Recovery
): z.ZodType<ValuesOf<Group>> {
  const shape = Object.entries(group).map(([name, parameter]) => [
    name,
    recover(createValueSchema(parameter, recover), fallbacks[name]),
  ]);
  return z.object(Object.fromEntries(shape)) as z.ZodType<ValuesOf<Group>>;
}

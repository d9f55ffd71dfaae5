import { createRangeSchema } from '@ridgelink/protocol';
import * as z from 'zod';

import type {
  Parameter,
  ParameterGroup,
  ValuesOf,
} from '../domain/parameter-declaration';

/** Decides whether an invalid value takes `fallback` or fails the parse. */
export type Recovery = <Value>(
  schema: z.ZodType<Value>,
  fallback: NoInfer<Value>
) => z.ZodType<Value>;

export const recoverWithFallback: Recovery = (schema, fallback) =>
  schema.catch(fallback);

function createValueSchema(parameter: Parameter): z.ZodType<unknown> {
  if (parameter.type === 'choice') return z.literal(parameter.options);
  const schema = createRangeSchema(parameter.range);
  return parameter.defaultValue === null ? schema.nullable() : schema;
}

/** The schema of a group's values, in which each parameter recovers by itself. */
export function createGroupSchema<Group extends ParameterGroup>(
  group: Group,
  fallbacks: NoInfer<ValuesOf<Group>>,
  recover: Recovery
): z.ZodType<ValuesOf<Group>> {
  const shape = Object.entries(group).map(([name, parameter]) => [
    name,
    recover(createValueSchema(parameter), fallbacks[name]),
  ]);
  return z.object(Object.fromEntries(shape)) as z.ZodType<ValuesOf<Group>>;
}

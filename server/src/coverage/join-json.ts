/** The JSON of a non-empty object with more fields, whose values are JSON already. Undefined ones are left out. */
export function joinJson(
  fields: object,
  jsonByField: Readonly<Record<string, string | undefined>>
): string {
  const members = Object.entries(jsonByField)
    .filter(([, json]) => json !== undefined)
    .map(([field, json]) => `,"${field}":${json}`);
  return `${JSON.stringify(fields).slice(0, -1)}${members.join('')}}`;
}

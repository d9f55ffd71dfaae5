/** UTF-8 JSON. Large results cross threads as bytes, which unlike strings are not copied into the heap. */
export type JsonBytes = Uint8Array;

/** The JSON of a non-empty object with more fields, whose values are JSON already. Undefined ones are left out. */
export function joinJson(
  fields: object,
  jsonByField: Readonly<Record<string, JsonBytes | undefined>>
): Buffer {
  const members = Object.entries(jsonByField).flatMap(([field, json]) =>
    json ? [Buffer.from(`,"${field}":`), json] : []
  );
  const head = Buffer.from(JSON.stringify(fields).slice(0, -1));
  return Buffer.concat([head, ...members, Buffer.from('}')]);
}

import type { Page } from '@semestay/contract/core';

/** A `Value` that is already serialized. A route sends its text without parsing it. */
export class JsonText<Value> {
  /** Never set; it only carries the type. */
  declare readonly value?: Value;

  constructor(readonly text: string) {}
}

/** Adds `fields` to a serialized object. Both must have at least one field, and none in common. */
export function extendJsonObject<Base, Fields extends object>(
  base: JsonText<Base>,
  fields: Fields,
): JsonText<Base & Fields> {
  return new JsonText(`${base.text.slice(0, -1)},${JSON.stringify(fields).slice(1)}`);
}

export function serializePage<Item>(page: Page<JsonText<Item>>): JsonText<Page<Item>> {
  const items = page.items.map((item) => item.text).join(',');
  return new JsonText(`{"items":[${items}],"nextCursor":${JSON.stringify(page.nextCursor)}}`);
}

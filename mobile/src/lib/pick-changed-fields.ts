/**
 * The `fields` that differ from `record`, the one that the form opened with.
 * Sending only these keeps a save from undoing what another device has changed since.
 */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  record: { [Name in keyof Fields]?: unknown },
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

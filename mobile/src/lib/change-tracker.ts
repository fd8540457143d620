/** Decides what a form sends, so that a save never undoes what another device has changed. */
export class ChangeTracker {
  /** A save whose answer was lost may have been stored, so a field that was sent once stays in. */
  private readonly changedNames = new Set<string>();

  /** The `fields` that differ, or did at an earlier call, from the `record` that the form opened with. */
  pickChangedFields<Fields extends object>(
    fields: Fields,
    record: { [Name in keyof Fields]?: unknown },
  ): Partial<Fields> {
    const entries = Object.entries(fields);
    for (const [name, value] of entries) {
      const isChanged = JSON.stringify(value) !== JSON.stringify(record[name as keyof Fields]);
      if (isChanged) this.changedNames.add(name);
    }
    const changedEntries = entries.filter(([name]) => this.changedNames.has(name));
    return Object.fromEntries(changedEntries) as Partial<Fields>;
  }
}

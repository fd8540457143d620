/** The item at `index`, wrapping around. Demo data varies by index, so every run gives the same. */
export function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

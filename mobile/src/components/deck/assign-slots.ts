/**
 * `slotIds` holds a card id at each slot's index. A card keeps its slot, and a new card takes that
 * of one that has left. Returns `slotIds` itself when no card is new.
 */
export function assignSlots(slotIds: string[], cardIds: string[]): string[] {
  const newIds = cardIds.filter((id) => !slotIds.includes(id));
  if (newIds.length === 0) return slotIds;
  const reassignedIds = slotIds.map((id) => (cardIds.includes(id) ? id : (newIds.shift() ?? id)));
  return [...reassignedIds, ...newIds];
}

import { expect, test } from 'vitest';
import { assignSlots } from './assign-slots';

test('a new card takes the slot of one that has left', () => {
  expect(assignSlots(['a', 'b'], ['b', 'c'])).toEqual(['c', 'b']);
});

test('a new card gets a new slot while every slot is in use', () => {
  expect(assignSlots(['a', 'b'], ['c', 'b', 'a'])).toEqual(['a', 'b', 'c']);
});

test('the same array is returned when no card is new', () => {
  const slotIds = ['a', 'b'];
  expect(assignSlots(slotIds, ['b'])).toBe(slotIds);
});

import { expect, test } from 'vitest';
import { ChangeTracker } from './change-tracker';

const record = { title: 'Room', priceCents: 950_00, amenities: ['wifi'] };

test('leaves out fields that are deeply equal to the record', () => {
  const fields = { ...structuredClone(record), title: 'Loft' };
  expect(new ChangeTracker().pickChangedFields(fields, record)).toEqual({ title: 'Loft' });
});

test('keeps a field that was sent and then changed back', () => {
  const tracker = new ChangeTracker();
  tracker.pickChangedFields({ ...record, priceCents: 900_00 }, record);
  expect(tracker.pickChangedFields(record, record)).toEqual({ priceCents: 950_00 });
});

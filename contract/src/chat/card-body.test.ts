import { describe, expect, test } from 'vitest';
import { formatCardBody, parseCardBody } from './card-body';

// Released versions stored these bodies.
describe.each([
  { body: 'Rent paid\nIt is paid.', title: 'Rent paid', text: 'It is paid.', items: [] },
  {
    body: 'Viewing\nVideo call\n• 11:00 AM\n   5:00 PM for Sam\n• 1:00 PM',
    title: 'Viewing',
    text: 'Video call',
    items: ['11:00 AM\n5:00 PM for Sam', '1:00 PM'],
  },
])('the card $title', ({ body, ...content }) => {
  test('is formatted as its body', () => {
    expect(formatCardBody(content)).toBe(body);
  });

  test('is parsed from its body', () => {
    expect(parseCardBody(body)).toEqual(content);
  });
});

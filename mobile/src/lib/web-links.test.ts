import { expect, test } from 'vitest';
import { splitAtLinks } from './web-links';

const listLinks = (text: string) => splitAtLinks(text).flatMap(({ link }) => link ?? []);

test.each([
  ['See https://maps.example.com/a?b=1.', 'https://maps.example.com/a?b=1'],
  ['The plan (www.example.com/plan)', 'https://www.example.com/plan'],
  ['example.org/room', 'https://example.org/room'],
])('finds the link in "%s"', (text, url) => {
  expect(listLinks(text)).toMatchObject([{ url }]);
});

test.each([
  ['https://semestay.com@other.example/pay', 'other.example'],
  ['https://semest\u0430y.com', 'xn--semesty-7fg.com'],
])('names the real host of %s', (text, host) => {
  expect(listLinks(text)).toMatchObject([{ host }]);
});

test.each(['javascript:alert(1)', 'file:///notes.txt', 'sam@example.com', 'Rent is 950.00'])(
  'finds no web link in "%s"',
  (text) => {
    expect(listLinks(text)).toEqual([]);
  },
);

test('keeps every character of the text', () => {
  const text = 'İyi 家 🏠\r\n<b>HTTPS://Example.com/É</b>  ok';
  expect(
    splitAtLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});

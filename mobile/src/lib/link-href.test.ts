import { expect, test } from 'vitest';
import { getLinkHref } from './link-href';

test.each([
  ['https://semestay.test/app/booking/1?tab=2', '/booking/1?tab=2'],
  ['https://semestay.test/app', '/'],
  ['https://semestay.test/l/1', '/listing/1'],
  ['https://semestay.test/app//other.test', '/other.test'],
  ['semestay:https://other.test', '/https://other.test'],
  ['semestay://listing/1', '/listing/1'],
  ['semestay:///listing/1', '/listing/1'],
  ['exp://192.168.1.20:8081/--/stays', '/stays'],
  ['exp://192.168.1.20:8081', '/'],
  ['semestay://expo-development-client/?url=http%3A%2F%2F192.168.1.20%3A8081', '/'],
  ['semestay://[', '/'],
  ['', '/'],
])('"%s" opens %s', (url, href) => {
  expect(getLinkHref(url)).toBe(href);
});

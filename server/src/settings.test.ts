import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const requiredSettings = {
  DATABASE_URL: 'postgres://semestay:secret@127.0.0.1/semestay',
  PORT: '8001',
  PUBLIC_URL: 'https://semestay.example/',
  MEDIA_DIR: 'media',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Semestay <support@semestay.example>',
  APP_SECRET: '0123456789abcdef',
};

test('parses the required settings', () => {
  expect(parseSettings(requiredSettings)).toMatchObject({
    PORT: 8001,
    PUBLIC_URL: 'https://semestay.example',
  });
});

test('defaults SUPPORT_EMAIL to the address in MAIL_FROM', () => {
  expect(parseSettings(requiredSettings).SUPPORT_EMAIL).toBe('support@semestay.example');
});

test('accepts the URL of a Unix socket', () => {
  const DATABASE_URL = 'postgres://semestay@/semestay?host=/var/run/postgresql';
  expect(parseSettings({ ...requiredSettings, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test.each(Object.keys(requiredSettings))('names a missing %s', (name) => {
  expect(() => parseSettings({ ...requiredSettings, [name]: undefined })).toThrow(
    `${name} is not set.`,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/semestay'],
  ['DATABASE_URL', 'postgres://127.0.0.1:port/semestay'],
  ['PORT', ''],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'semestay.example'],
  ['SMTP_URL', 'http://127.0.0.1'],
  ['MAIL_FROM', 'Semestay'],
  ['APP_SECRET', 'short'],
  ['TRUSTED_PROXIES', 'loopback, nginx'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseSettings({ ...requiredSettings, [name]: value })).toThrow(`${name}: `);
});

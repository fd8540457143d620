import { existsSync } from 'node:fs';
import { contentPageNames } from '@semestay/contract/operations';
import { z } from 'zod';
import { StartupError } from './lifecycle/startup-error';
import { contentDirectory } from './paths';

const portMessage = 'expected a port number from 0 to 65535';
const portSchema = z
  .string()
  .regex(/^\d+$/, portMessage)
  .transform(Number)
  .pipe(z.number().max(65535, portMessage));
const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected loopback, uniquelocal, IP addresses or subnets, separated by commas',
);
const fingerprintSchema = z
  .string()
  .regex(
    /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
    'expected 32 hex bytes joined by colons, such as 14:6D:…',
  );

function isPostgresUrl(url: string): boolean {
  // The URL of a Unix socket may have a role and no host, which pg accepts and URL does not.
  return /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@localhost/'));
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().refine(isPostgresUrl, 'expected a postgres:// URL'),
  PORT: portSchema,
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .transform((url) => url.replace(/\/$/, '')),
  MEDIA_DIR: z.string().min(1, 'expected a directory path'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'expected an email address'),
  APP_SECRET: z.string().min(16, 'expected at least 16 characters'),
  SUPPORT_RESPONSE_HOURS: z.coerce.number().int().min(2).max(720).default(48),
  SUPPORT_EMAIL: z.email().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  HOST: z.string().optional(),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback')
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema)),
  APPLE_APP_ID: z
    .string()
    .regex(
      /^[\dA-Z]+(\.[\w-]+)+$/,
      'expected a team id and bundle id, such as ABCDE12345.com.semestay.app',
    )
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(fingerprintSchema))
    .optional(),
  WEB_DIR: z.string().default('dist/web'),
  CONTENT_DIR: z
    .string()
    .refine(
      (directory) => contentPageNames.every((name) => existsSync(`${directory}/${name}.md`)),
      'expected a directory with help.md, terms.md and privacy.md',
    )
    .default(contentDirectory),
});

const settingsSchema = environmentSchema.transform((settings) => ({
  ...settings,
  SUPPORT_EMAIL: settings.SUPPORT_EMAIL ?? settings.MAIL_FROM.replace(/^.*<|>$/g, ''),
}));

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return environment[name] === undefined ? `${name} is not set.` : `${name}: ${message}.`;
    });
    throw new StartupError(problems.join('\n'));
  }
  return result.data;
}

import { z } from 'zod';

const portSchema = z.coerce.number('expected a port number').int().min(0).max(65535);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PORT: portSchema,
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  MEDIA_DIR: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  APP_SECRET: z.string().min(16),
  SUPPORT_EMAIL: z.email().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  WEB_DIR: z.string().default('dist/web'),
});

export type Settings = z.infer<typeof environmentSchema>;

export class SettingsError extends Error {}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return environment[name] === undefined ? `${name} is not set.` : `${name}: ${message}.`;
    });
    throw new SettingsError(problems.join('\n'));
  }
  return result.data;
}

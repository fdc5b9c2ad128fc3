import { config } from 'dotenv';
import { z } from 'zod';

const count = (fallback: number): z.ZodDefault<z.ZodCoercedNumber> => z.coerce.number().int().min(1).default(fallback);

const json = z.string().transform((value, context): unknown => {
  try {
    return JSON.parse(value);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
});

const commaList = z
  .string()
  .transform((value) => value.split(',').map((item) => item.trim()))
  .default([]);

/** What every entry needs, the operator's commands included. .env.example describes each setting. */
export const shopSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL: z.coerce.number().int().min(4, 'must be at least 4').default(10),
  FILES_FOLDER: z.string().default('.data/files'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  SHOP_TIME_ZONE: z
    .enum(['UTC', ...Intl.supportedValuesOf('timeZone')], 'must be a zone such as Europe/Moscow')
    .default('Europe/Moscow'),
  CARD_PREFIX: z
    .string()
    .regex(/^\d{1,5}$/, 'must be 1 to 5 digits')
    .default('299'),
  MAX_LINE_UNITS: count(30),
  MAX_OPEN_ORDERS: count(20),
  PICKUP_DAYS: count(7),
});

export const serverSettings = shopSettings.extend({
  SECRET: z.string().min(32, 'must be at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  METRICS_TOKEN: z.string().min(16, 'must be at least 16 characters').optional(),
  TRUSTED_PROXIES: commaList,
  CORS_ORIGINS: commaList,
  REQUESTS_PER_MINUTE: count(3000),
  CODE_RESEND_SECONDS: z.coerce.number().int().min(0).default(60),
  CODES_PER_HOUR: count(5),
  CODES_PER_HOUR_PER_IP: count(60),
});

export const releaseSettings = serverSettings.extend({
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  SMS_GATEWAY_HEADERS: json.pipe(z.record(z.string(), z.string())).default({}),
  SMS_GATEWAY_BODY: z.string().default('{"phone":"{phone}","text":"{text}"}'),
  SMS_GATEWAY_SUCCESS: z.string().default(''),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Лукошко <office@localhost>'),
});

export type ShopSettings = z.output<typeof shopSettings>;
export type Settings = z.output<typeof serverSettings>;
export type ReleaseSettings = z.output<typeof releaseSettings>;

/** Reads the environment and .env. If a setting is missing or wrong, it names them all and ends the process. */
export function settingsOrExit<Schema extends z.ZodType>(
  schema: Schema,
  defaults: Record<string, string> = {},
): z.output<Schema> {
  config({ quiet: true });
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(
    { ...defaults, ...given },
    { error: (issue) => (issue.input === undefined ? 'is not set' : 'is not valid') },
  );
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}\n`);
  process.stderr.write(`Cannot start (see .env.example):\n${faults.join('')}`);
  process.exit(1);
}

import { emailSchema } from '@hunting/core/accounts';
import { isTimeZone } from '@hunting/core/dates';
import libphonenumber from 'google-libphonenumber';
import * as z from 'zod';
import { StartError } from './StartError';

const countries: string[] =
  libphonenumber.PhoneNumberUtil.getInstance().getSupportedRegions();

export type Mode = 'serve' | 'demo' | 'stand-in';

export const DEMO_STAFF_EMAIL = 'staff@demo.example';

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

const settingsSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce
    .number('must be a number')
    .refine(
      (port) => Number.isInteger(port) && port >= 0 && port <= 65535,
      'must be a whole number from 0 to 65535',
    )
    .default(3000),
  PUBLIC_URL: address(/^https?$/, 'https://app.example.org')
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/database',
    )
    .optional(),
  S3_URL: address(/^https?$/, 'https://key:secret@s3.example.org/bucket')
    .refine(
      (url) => /^\w+:\/\/[^/]+\/[^/?]/.test(url),
      'must end with the name of the bucket',
    )
    .optional(),
  APP_SECRET: z.string().min(32, 'must have 32 characters or more').optional(),
  SMTP_URL: address(
    /^smtps?$/,
    'smtps://user:password@mail.example.org',
  ).optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  STAFF_EMAILS: z
    .string()
    .transform((list) => list.split(/[,;\s]+/).filter(Boolean))
    .pipe(z.array(emailSchema))
    .default([]),
  TRUST_PROXY: z
    .string()
    .transform((list) =>
      list === 'none' ? [] : list.split(/[,\s]+/).filter(Boolean),
    )
    .pipe(
      z.array(
        z.union(
          [
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
            z.enum(['loopback', 'linklocal', 'uniquelocal']),
          ],
          'must be none, or list addresses, ranges such as 10.0.0.0/8, or loopback',
        ),
      ),
    )
    .optional(),
  FEDERATION_NAME: z.string().max(120).default('Hunting Federation'),
  FEDERATION_TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a time zone such as Europe/Madrid')
    .default('Europe/Madrid'),
  FEDERATION_COUNTRY: z
    .string()
    .toUpperCase()
    .refine(
      (code) => countries.includes(code),
      'must be a two-letter country code such as ES',
    )
    .default('ES'),
  BASEMAP_FILE: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).optional(),
});

export type Settings = z.infer<typeof settingsSchema> & {
  mode: Mode;
  HOST: string;
  DATA_DIR: string;
};

type Environment = Record<string, string | undefined>;

/** A demo shows its sign-in codes to anyone, so it never touches a real server's stores. */
function demoEnvironment(given: Environment): Environment {
  return {
    FEDERATION_NAME: 'Demo Hunting Federation',
    LOG_LEVEL: 'warn',
    ...given,
    STAFF_EMAILS: `${DEMO_STAFF_EMAIL},${given.STAFF_EMAILS ?? ''}`,
    DATABASE_URL: undefined,
    S3_URL: undefined,
  };
}

export function readSettings(mode: Mode, environment: Environment): Settings {
  const real = mode === 'serve';
  const given = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const parsed = settingsSchema.safeParse(
    real ? given : demoEnvironment(given),
  );
  if (!parsed.success) {
    const lines = parsed.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    );
    throw new StartError(lines.join('\n'));
  }
  const settings = parsed.data;
  if (settings.DATABASE_URL && !settings.APP_SECRET) {
    throw new StartError(
      'APP_SECRET: required with DATABASE_URL. Make one with `openssl rand -hex 32` and give every server the same.',
    );
  }
  return {
    ...settings,
    mode,
    HOST: settings.HOST ?? (real ? '0.0.0.0' : '127.0.0.1'),
    DATA_DIR: settings.DATA_DIR ?? (real ? 'data' : '.demo-data'),
  };
}

/** Without any of these a real server would start, and then fail its members in silence. */
export function refuseUnlessReadyToServe({
  SMTP_URL,
  STAFF_EMAILS,
  PUBLIC_URL,
  TRUST_PROXY,
}: Settings): void {
  const missing = [
    !SMTP_URL &&
      'SMTP_URL: required, since members sign in with a code sent by e-mail.',
    STAFF_EMAILS.length === 0 &&
      'STAFF_EMAILS: required, since these accounts are staff and no others.',
    !PUBLIC_URL &&
      'PUBLIC_URL: required, since links in mail and passes lead to it. Give the address that members use, such as https://app.example.org.',
    /^https:/i.test(PUBLIC_URL ?? '') &&
      !TRUST_PROXY &&
      'TRUST_PROXY: required when PUBLIC_URL is https, or everyone behind the proxy shares one sign-in limit. Give the address of the proxy, such as loopback, or none if clients reach the server from their own addresses.',
  ].filter(Boolean);
  if (missing.length > 0) throw new StartError(missing.join('\n'));
}

import type { LevelWithSilent } from 'pino';
import { z } from 'zod';

export type ServerConfig = Readonly<{
  host: string;
  port: number;
  /** An origin, without a trailing slash. */
  publicBaseUrl: string;
  releaseDirectory: string;
  databaseUrl: string;
  /** The number of proxies in front of the server that append to `X-Forwarded-For`. */
  trustedProxyCount: number;
  /** Per client address and server process. */
  maxEventsPerMinute: number;
  appLinks: Readonly<{
    appleTeamId?: string;
    androidFingerprints: readonly string[];
    appStoreUrl?: string;
    playStoreUrl?: string;
  }>;
  logLevel: LevelWithSilent;
}>;

const CERTIFICATE_FINGERPRINT_PATTERN = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const originSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
  .transform((url) => new URL(url))
  .refine((url) => url.href === `${url.origin}/`, 'expected an origin without credentials, path or query')
  .transform((url) => url.origin);

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(CERTIFICATE_FINGERPRINT_PATTERN, 'expected 32 hexadecimal bytes separated by colons');

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'expected an https:// URL' });

const serverConfigSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    PUBLIC_BASE_URL: originSchema,
    RELEASE_DIRECTORY: z.string('expected a directory path'),
    DATABASE_URL: z
      .string('expected a postgres:// URL')
      .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
    MAX_EVENTS_PER_MINUTE: z.coerce.number().int().positive().default(60),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[0-9A-Z]{10}$/, 'expected 10 digits or uppercase letters')
      .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(fingerprintSchema))
      .default([]),
    APP_STORE_URL: storeUrlSchema.optional(),
    PLAY_STORE_URL: storeUrlSchema.optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((environment): ServerConfig => ({
    host: environment.HOST,
    port: environment.PORT,
    publicBaseUrl: environment.PUBLIC_BASE_URL,
    releaseDirectory: environment.RELEASE_DIRECTORY,
    databaseUrl: environment.DATABASE_URL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    maxEventsPerMinute: environment.MAX_EVENTS_PER_MINUTE,
    appLinks: {
      appleTeamId: environment.APPLE_TEAM_ID,
      androidFingerprints: environment.ANDROID_CERTIFICATE_FINGERPRINTS,
      appStoreUrl: environment.APP_STORE_URL,
      playStoreUrl: environment.PLAY_STORE_URL,
    },
    logLevel: environment.LOG_LEVEL,
  }));

/** Treats an empty variable as unset. The error names every invalid variable and none of the values. */
export function parseServerConfig(environment: Readonly<Record<string, string | undefined>>): ServerConfig {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = serverConfigSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid server configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

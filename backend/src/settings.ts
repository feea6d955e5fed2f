import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import querystring from 'node:querystring';
import { emailAddress } from '@mesura/core/contract/auth';
import { APP_ID } from '@mesura/core/subscription/plans';
import { z } from 'zod';

export type Env = Record<string, string | undefined>;

/** Its message names every setting that is missing or wrong, and never shows a value. */
export class SettingsError extends Error {}

/** A blank setting counts as unset, as it does in most deployment tools. */
export function parseEnv<Shape extends z.ZodType>(shape: Shape, env: Env): z.output<Shape> {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = shape.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] === undefined ? `${name} is not set.` : `${name} is wrong: ${message}.`;
  });
  throw new SettingsError(faults.join('\n'));
}

function wholeNumber(min: number, max: number) {
  const error = `expected a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `expected an address such as ${example}` });

const modelEnv = z.object({
  AI_BASE_URL: address(/^https?$/, 'https://host/v1'),
  AI_MODEL: z.string(),
  AI_API_KEY: z.string().optional(),
  AI_TOKEN_CAP_FIELD: z
    .enum(['max_tokens', 'max_completion_tokens'])
    .default('max_completion_tokens'),
  AI_SCHEMA_MODE: z.enum(['json_schema', 'json_object', 'none']).default('json_schema'),
  AI_REASONING_EFFORT: z.enum(['none', 'minimal', 'low', 'medium', 'high']).optional(),
  AI_REASONING_TOKENS: wholeNumber(0, 100_000).default(8000),
  AI_SCAN_TIMEOUT_MS: wholeNumber(1, 600_000).default(60_000),
  AI_PROVIDER_NAME: z.string().optional(),
  AI_DAILY_CALLS: wholeNumber(1, 1_000_000_000).default(20_000),
});

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

/** Mail providers generate longer passwords. A shorter one may be a person's choice, and guessable. */
const MIN_SECRET_LENGTH = 32;

const serverEnv = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected an address such as postgres://user:password@host/name'),
  DATABASE_POOL_SIZE: wholeNumber(2, 1000).default(10),
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((each) => proxy.safeParse(each.trim()).success),
      "expected the proxy's addresses or ranges, such as 10.0.0.0/8",
    )
    .default('loopback'),
  SUPPORT_TEAM_EMAILS: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(emailAddress)),
  PUBLIC_URL: address(/^https?$/, 'https://api.example.com').optional(),
  EMAIL_CODE_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `expected at least ${MIN_SECRET_LENGTH} random characters`)
    .optional(),
  ...modelEnv.shape,
});

const mailEnv = z.object({
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z
    .string()
    .includes('@', { error: 'expected a sender such as Mesura <hello@example.com>' }),
});

/** Returns the password in `smtpUrl` if it is long enough to serve as key material. */
function findSmtpSecret(smtpUrl: string | undefined) {
  const password = smtpUrl ? querystring.unescape(new URL(smtpUrl).password) : '';
  return password.length >= MIN_SECRET_LENGTH ? password : undefined;
}

/** A setting whose value is a path; its output is the parsed content of that file. */
export const defineFileSetting = <Content>(
  description: string,
  parse: (bytes: Buffer) => Content,
) =>
  z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      context.addIssue(`expected the path of ${description}`);
      return z.NEVER;
    }
  });

const appleSignInEnv = z.object({
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: defineFileSetting('a .p8 private key', createPrivateKey),
});

/** The group is optional, but setting any of its variables requires all of them. */
function readAppleSignInSettings(given: Env) {
  if (!Object.keys(appleSignInEnv.shape).some((name) => given[name]?.trim())) return undefined;
  const env = parseEnv(appleSignInEnv, given);
  return {
    clientId: APP_ID,
    teamId: env.APPLE_SIGN_IN_TEAM_ID,
    keyId: env.APPLE_SIGN_IN_KEY_ID,
    privateKey: env.APPLE_SIGN_IN_KEY_FILE,
  };
}

const modelSettingsOf = (env: z.output<typeof modelEnv>) => ({
  baseUrl: env.AI_BASE_URL,
  name: env.AI_MODEL,
  apiKey: env.AI_API_KEY,
  tokenCapField: env.AI_TOKEN_CAP_FIELD,
  schemaMode: env.AI_SCHEMA_MODE,
  reasoningEffort: env.AI_REASONING_EFFORT,
  reasoningTokens: env.AI_REASONING_TOKENS,
  scanTimeoutMs: env.AI_SCAN_TIMEOUT_MS,
  providerName: env.AI_PROVIDER_NAME,
  dailyCalls: env.AI_DAILY_CALLS,
});

export type ModelSettings = ReturnType<typeof modelSettingsOf>;
export type Settings = ReturnType<typeof readSettings>;

export const readModelSettings = (env: Env) => modelSettingsOf(parseEnv(modelEnv, env));

export function readSettings(given: Env) {
  // Mail may be left out, but half of it is a mistake.
  const mail = given.SMTP_URL || given.MAIL_FROM ? mailEnv : mailEnv.partial();
  const env = parseEnv(serverEnv.and(mail), given);
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    port: env.PORT,
    host: env.HOST,
    trustProxy: env.TRUST_PROXY,
    publicUrl: env.PUBLIC_URL,
    supportTeamEmails: env.SUPPORT_TEAM_EMAILS,
    emailCodeSecret: env.EMAIL_CODE_SECRET ?? findSmtpSecret(env.SMTP_URL),
    appleSignIn: readAppleSignInSettings(given),
    model: modelSettingsOf(env),
    smtp: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
  };
}

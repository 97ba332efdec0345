import path from 'node:path';
import { check } from '#rules/common/check.js';
import { email, integer, line, list, record, rule, verbatim, webAddress } from '#rules/common/fields.js';
import { OperatorError } from '../utils/errors.js';

const DEFAULT_EDITOR = 'editor@example.test';

const address = (...protocols) =>
  rule(verbatim(2000), 'bad_url', (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol));

const SECRET = [verbatim(4000).min(32), 'at least 32 characters long'];

/** Each variable's schema, and the words that complete its error: "PORT must be …". */
const VARIABLES = {
  HOST: [line(), 'a host name or address'],
  PORT: [integer(0, 65535), 'a whole number from 0 to 65535'],
  DATA_DIR: [verbatim(4000), 'a folder'],
  DATABASE_URL: [address('postgres:', 'postgresql:'), 'a postgres:// address'],
  SMTP_URL: [address('smtp:', 'smtps:'), 'an smtp:// or smtps:// address'],
  MAIL_FROM: [line().matches(/@/), 'an email address, with or without a name'],
  EDITOR_EMAILS: [list(email(), 1000).transform((_, raw) => raw.split(',')), 'email addresses separated by commas'],
  PUBLIC_URL: [webAddress(), 'an http or https address'],
  TRUST_PROXY: [
    line().matches(/^(\d+|((loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:/]*)(, ?|$))+)$/i),
    'a number of proxies, "loopback", or their addresses',
  ],
  JWT_SECRET: SECRET,
  DATA_KEY: SECRET,
  RETENTION_DAYS: [integer(14, 3650), 'a whole number of days from 14 to 3650'],
  OPERATOR_NAME: [line(), 'a name of at most 200 characters'],
  EXPO_BASE_URL: [webAddress(), 'an http or https address'],
  EXPO_ACCESS_TOKEN: [verbatim(4000), 'an access token'],
  LOG_LEVEL: [line().oneOf(['silent', 'error', 'warn', 'info', 'http']), 'silent, error, warn, info or http'],
};

const schema = record(Object.fromEntries(Object.entries(VARIABLES).map(([name, [field]]) => [name, field])));

function missingSettings(env, production) {
  return [
    env.SMTP_URL && !env.MAIL_FROM && 'MAIL_FROM must be set when SMTP_URL is.',
    production && !env.PUBLIC_URL?.startsWith('https://') && 'PUBLIC_URL must be an https address in production.',
    production && !env.JWT_SECRET && 'JWT_SECRET must be set in production.',
    production && !env.SMTP_URL && 'SMTP_URL must be set in production.',
    production && !env.DATA_KEY && 'DATA_KEY must be set in production.',
    // This server speaks no TLS, so an https address means a proxy.
    production &&
      Number(env.TRUST_PROXY ?? 0) === 0 &&
      'TRUST_PROXY must name the proxy in production, or all clients would share one rate limit. For one proxy, set it to 1.',
  ].filter(Boolean);
}

/** A key that one command reads for itself, or undefined. */
export function readSecretKey(variables, name) {
  const [field, requirement] = SECRET;
  const { value, fields } = check(record({ key: field }), { key: variables[name] || undefined });
  if (fields) throw new OperatorError(`${name} must be ${requirement}.`);
  return value.key;
}

export function readSettings(variables) {
  const given = Object.fromEntries(Object.keys(VARIABLES).map((name) => [name, variables[name] || undefined]));
  const { value: env, fields } = check(schema, given);
  const production = variables.NODE_ENV === 'production';
  const problems = fields
    ? Object.keys(fields)
        .map((field) => field.replace(/\[.*/, ''))
        .map((name) => `${name} must be ${VARIABLES[name][1]}.`)
    : missingSettings(env, production);
  if (problems.length) throw new OperatorError([...new Set(problems)].join('\n'));

  return {
    production,
    host: env.HOST ?? '127.0.0.1',
    port: env.PORT ?? 8080,
    dataDir: path.resolve(env.DATA_DIR ?? 'data'),
    usesDataDir: !(env.DATABASE_URL && env.JWT_SECRET && env.SMTP_URL),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? 'Visitor Companion <no-reply@example.test>',
    editorEmails: env.EDITOR_EMAILS?.filter(Boolean) ?? (env.SMTP_URL ? [] : [DEFAULT_EDITOR]),
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: /^\d+$/.test(env.TRUST_PROXY) ? Number(env.TRUST_PROXY) : (env.TRUST_PROXY ?? false),
    jwtSecret: env.JWT_SECRET,
    dataKey: env.DATA_KEY,
    retentionDays: env.RETENTION_DAYS ?? 90,
    operatorName: env.OPERATOR_NAME ?? null,
    expoBaseUrl: env.EXPO_BASE_URL,
    expoAccessToken: env.EXPO_ACCESS_TOKEN,
    logLevel: env.LOG_LEVEL ?? (production ? 'http' : 'info'),
  };
}

/** The settings of this process, filled by `openRuntime`. */
export const settings = {};

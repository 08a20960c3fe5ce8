import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import type { DatabaseLocation } from './db/open';

export type Environment = Record<string, string | undefined>;

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  database: DatabaseLocation;
  /** The address that people reach the server at, without a trailing slash. */
  publicUrl?: string;
  /** The addresses of the proxies that stand in front. */
  trustProxy: string | false;
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Every variable that is set, for features that have settings of their own. */
  environment: Environment;
}

/** Reads variables, failing with the name of each bad one. */
export function readVariables<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Check the settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const proxies = z
  .string()
  .transform((list) => list.replace(/\s/g, ''))
  .refine(
    (list) => list.split(',').every((one) => proxy.safeParse(one).success),
    'Must be true, or IP addresses and ranges separated by commas',
  );

const variables = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(join(homedir(), '.chapter-recruitment')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
    .optional(),
  PUBLIC_URL: httpUrl.optional(),
  // "true" trusts private addresses only: trusting every hop would let visitors choose their own.
  TRUST_PROXY: z
    .union([z.stringbool().transform((on) => on && 'loopback,uniquelocal'), proxies])
    .default(false),
});

export function readSettings(environment: Environment): Settings {
  const { PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, TRUST_PROXY } = readVariables(
    variables,
    environment,
  );
  return {
    port: PORT,
    host: HOST,
    dataDir: resolve(DATA_DIR),
    database: DATABASE_URL
      ? { kind: 'postgres', url: DATABASE_URL }
      : { kind: 'sqlite', file: resolve(DATA_DIR, 'chapter.db') },
    publicUrl: PUBLIC_URL,
    trustProxy: TRUST_PROXY,
    environment,
  };
}

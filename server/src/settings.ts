import { resolve } from "node:path";
import { appVersionSchema } from "@dawnstand/contract";
import { z } from "zod";

export type Environment = Record<string, string | undefined>;

const positiveIntegerSchema = z.coerce.number().int().min(1);

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) => list.split(",").map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(["loopback", "linklocal", "uniquelocal"]),
]);

// Each description completes the sentence "NAME must be …".
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("a postgres:// URL"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe("an smtp:// or smtps:// URL"),
  MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/)
    .describe("an e-mail address"),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).describe("an https:// or http:// URL"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe("a TCP port"),
  HOST: z.string().default("127.0.0.1"),
  RECEIPTS_DIR: z.string().optional(),
  TRUST_PROXY: z
    .union([z.stringbool(), createListSchema(proxySchema)])
    .default(false)
    .describe("true, false or a comma-separated list of IP addresses and CIDR ranges"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info")
    .describe("debug, info, warn, error or silent"),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10).describe("a positive integer"),
  DATABASE_TIMEOUT_MS: positiveIntegerSchema.default(4000).describe("a positive integer"),
  SMTP_TIMEOUT_MS: positiveIntegerSchema.default(8000).describe("a positive integer"),
  MIN_APP_VERSION: appVersionSchema
    .optional()
    .describe("a version of three numbers, such as 1.1.0"),
  IOS_APP_IDS: createListSchema(z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/)).describe(
    "a comma-separated list of TEAMID.bundle.id values",
  ),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
  ).describe("a comma-separated list of SHA-256 fingerprints (32 colon-separated hex bytes)"),
});

function parseEnvironment<Shape extends Record<string, z.ZodType>>(
  schema: z.ZodObject<Shape>,
  environment: Environment,
) {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  // A message names the setting but omits its value, which may hold a password.
  const names = new Set(result.error.issues.map((issue) => String(issue.path[0])));
  const messages = [...names].map((name) =>
    name in values ? `${name} must be ${schema.shape[name]?.description}.` : `${name} is required.`,
  );
  throw new Error(messages.join("\n"));
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** The validated environment. The class is also its injection token. */
export class Settings {
  readonly databaseUrl: string;
  readonly databasePoolSize: number;
  readonly databaseTimeoutMs: number;
  readonly smtpUrl: string;
  readonly smtpTimeoutMs: number;
  readonly mailFrom: string;
  readonly publicUrl: URL;
  readonly port: number;
  readonly host: string;
  /** An absolute path, or null when `RECEIPTS_DIR` is not set. */
  readonly receiptsDirectory: string | null;
  readonly trustProxy: boolean | string[];
  readonly logLevel: string;
  readonly minAppVersion: string | null;
  readonly iosAppIds: string[];
  readonly androidPackage: string | null;
  readonly androidCertFingerprints: string[];

  constructor(environment: Environment) {
    const values = parseEnvironment(environmentSchema, environment);
    if (values.ANDROID_CERT_FINGERPRINTS.length > 0 !== Boolean(values.ANDROID_PACKAGE)) {
      throw new Error("ANDROID_PACKAGE and ANDROID_CERT_FINGERPRINTS must be set together.");
    }
    this.databaseUrl = values.DATABASE_URL;
    this.databasePoolSize = values.DATABASE_POOL_SIZE;
    this.databaseTimeoutMs = values.DATABASE_TIMEOUT_MS;
    this.smtpUrl = values.SMTP_URL;
    this.smtpTimeoutMs = values.SMTP_TIMEOUT_MS;
    this.mailFrom = values.MAIL_FROM;
    this.publicUrl = new URL(values.PUBLIC_URL);
    this.port = values.PORT;
    this.host = values.HOST;
    this.receiptsDirectory = values.RECEIPTS_DIR ? resolve(values.RECEIPTS_DIR) : null;
    this.trustProxy = values.TRUST_PROXY;
    this.logLevel = values.LOG_LEVEL;
    this.minAppVersion = values.MIN_APP_VERSION ?? null;
    this.iosAppIds = values.IOS_APP_IDS;
    this.androidPackage = values.ANDROID_PACKAGE ?? null;
    this.androidCertFingerprints = values.ANDROID_CERT_FINGERPRINTS;
  }
}

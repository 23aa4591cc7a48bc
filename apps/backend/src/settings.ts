import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import proxyAddress from "proxy-addr";
import { z } from "zod";
import type { AppleCredentials } from "./adapters/appleId";

/** Stops the server from starting. Each line of the message names a setting, never its value. */
export class SettingsProblem extends Error {}

/** A string that is turned into something by a function that throws if it can't be. */
function readBy<T>(read: (text: string) => T, error: string): z.ZodType<T> {
  return z.string(error).transform((text, { issues }) => {
    try {
      return read(text);
    } catch {
      issues.push({ code: "custom", input: text, message: error });
      return z.NEVER;
    }
  });
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  return z.coerce.number(`a whole number from ${min} to ${max}`).int().min(min).max(max);
}

function listOf(check: (item: string) => unknown, error: string): z.ZodType<string[]> {
  const read = (text: string): string[] =>
    z.array(z.string().trim().refine(check)).parse(text.split(","));
  return readBy(read, `${error}, separated by commas`).default([]);
}

const required = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "like postgres://user:password@host/database",
  }),
  MEDIA_DIR: z.string("the path of the folder for doodles and photos"),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: "like smtps://user:password@host:465",
  }),
  MAIL_FROM: z
    .string("like Windowsill <hello@example.com>")
    .regex(/^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/),
});

const optional = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535).default(8787),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error"], "debug, info, warn or error")
    .default("info"),
  ALLOWED_ORIGINS: listOf(
    (origin) => new URL(origin).origin === origin,
    "origins like https://example.com",
  ),
  TRUSTED_PROXIES: listOf(proxyAddress.compile, "addresses or ranges like 10.0.0.0/24"),
});

const forApple = z.object({
  APPLE_CLIENT_ID: z.string("the app’s bundle identifier"),
  APPLE_TEAM_ID: z.string("the ten characters of the team’s id").length(10),
  APPLE_KEY_ID: z.string("the ten characters of the key’s id").length(10),
  APPLE_KEY_FILE: readBy(
    (path) => createPrivateKey(readFileSync(path)),
    "the path of a readable .p8 key",
  ).refine((key) => key.asymmetricKeyDetails?.namedCurve === "prime256v1", "a P-256 key"),
});

export interface Settings {
  host: string;
  port: number;
  databaseUrl: string;
  poolSize: number;
  mediaDir: string;
  allowedOrigins: string[];
  trustedProxies: string[];
  logLevel: string;
  smtpUrl: string;
  mailFrom: string;
  apple?: AppleCredentials;
}

function parse<T>(schema: z.ZodType<T>, given: NodeJS.ProcessEnv): T {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in given ? "wrong" : "missing"}. It must be ${message}.`;
  });
  throw new SettingsProblem(lines.join("\n"));
}

function readApple(given: NodeJS.ProcessEnv): AppleCredentials | undefined {
  if (!Object.keys(forApple.shape).some((name) => name in given)) return undefined;
  const env = parse(forApple, given);
  return {
    clientId: env.APPLE_CLIENT_ID,
    teamId: env.APPLE_TEAM_ID,
    keyId: env.APPLE_KEY_ID,
    privateKey: env.APPLE_KEY_FILE,
  };
}

/** A blank variable counts as not set. */
export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const trimmed = Object.entries(variables).map(([name, value]) => [name, value?.trim()]);
  const given = Object.fromEntries(trimmed.filter(([, value]) => value));
  const env = parse(required.extend(optional.shape), given);
  return {
    host: env.HOST,
    port: env.PORT,
    databaseUrl: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    mediaDir: env.MEDIA_DIR,
    allowedOrigins: env.ALLOWED_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    apple: readApple(given),
  };
}

import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "vitest";
import { readSettings } from "./settings";

const enough = {
  DATABASE_URL: "postgres://windowsill:hunter2@db/windowsill",
  MEDIA_DIR: "/media",
  SMTP_URL: "smtps://windowsill:hunter2@mail:465",
  MAIL_FROM: "Windowsill <hello@example.com>",
};

test("the defaults listen on loopback and trust nobody", () => {
  expect(readSettings({ ...enough, PORT: "", APPLE_KEY_ID: " " })).toMatchObject({
    host: "127.0.0.1",
    port: 8787,
    allowedOrigins: [],
    trustedProxies: [],
    apple: undefined,
  });
});

test("lists are split and trimmed", () => {
  const lists = {
    ALLOWED_ORIGINS: "https://a.example, http://b.example:81",
    TRUSTED_PROXIES: "::1 ,10.0.0.0/8",
  };
  expect(readSettings({ ...enough, ...lists })).toMatchObject({
    allowedOrigins: ["https://a.example", "http://b.example:81"],
    trustedProxies: ["::1", "10.0.0.0/8"],
  });
});

test.each(Object.keys(enough))("%s has no default", (name) => {
  expect(() => readSettings({})).toThrow(`${name} is missing. It must be`);
});

test.each([
  ["DATABASE_URL", "mysql://windowsill:hunter2@db/windowsill", "like postgres://"],
  ["SMTP_URL", "windowsill:hunter2@mail", "like smtps://"],
  ["MAIL_FROM", "Our team", "like Windowsill <"],
  ["PORT", "70000", "a whole number from 0 to 65535"],
  ["DATABASE_POOL_SIZE", "lots", "a whole number"],
  ["LOG_LEVEL", "loud", "debug, info"],
  ["ALLOWED_ORIGINS", "*", "origins like"],
  ["ALLOWED_ORIGINS", "https://a.example/app", "origins like"],
  ["TRUSTED_PROXIES", "proxy.example", "addresses or ranges"],
  ["APPLE_KEY_FILE", "/no/such/key.p8", "the path of a readable"],
])("%s=%s is refused by name, without its value", (name, value, advice) => {
  const read = () => readSettings({ ...enough, [name]: value });
  expect(read).toThrow(`${name} is wrong. It must be ${advice}`);
  expect(read).not.toThrow(value);
});

test("Apple's settings come all together", ({ onTestFinished }) => {
  const folder = mkdtempSync(join(tmpdir(), "windowsill-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const APPLE_KEY_FILE = join(folder, "key.p8");
  writeFileSync(APPLE_KEY_FILE, privateKey.export({ type: "pkcs8", format: "pem" }));

  const some = {
    ...enough,
    APPLE_KEY_FILE,
    APPLE_CLIENT_ID: "com.example",
    APPLE_KEY_ID: "K123456789",
  };
  expect(() => readSettings(some)).toThrow("APPLE_TEAM_ID is missing");
  const { apple } = readSettings({ ...some, APPLE_TEAM_ID: "T123456789" });
  expect(apple).toMatchObject({
    clientId: "com.example",
    teamId: "T123456789",
    keyId: "K123456789",
  });
  expect(apple.privateKey.equals(privateKey)).toBe(true);
});

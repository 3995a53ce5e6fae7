import { expect, test } from "vitest";
import { Settings } from "../../../server/src/settings.ts";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://dawnstand@db.example/dawnstand",
  SMTP_URL: "smtps://mail.example",
  MAIL_FROM: "no-reply@dawnstand.example",
  PUBLIC_URL: "https://api.dawnstand.example",
};

test("the four required settings are enough", () => {
  expect(new Settings(REQUIRED_SETTINGS)).toMatchObject({ port: 3000, trustProxy: false });
});

test.each(Object.keys(REQUIRED_SETTINGS))("an empty %s is reported as missing", (name) => {
  expect(() => new Settings({ ...REQUIRED_SETTINGS, [name]: "" })).toThrow(`${name} is required`);
});

test.each([
  ["SMTP_URL", "mail.example:25"],
  ["MAIL_FROM", "Dawnstand"],
  ["PUBLIC_URL", "api.dawnstand.example"],
  ["PORT", "http"],
  ["TRUST_PROXY", "my-proxy"],
  ["LOG_LEVEL", "loud"],
  ["DATABASE_POOL_SIZE", "0"],
  ["MIN_APP_VERSION", "1.1"],
  ["IOS_APP_IDS", "example.dawnstand"],
  ["ANDROID_CERT_FINGERPRINTS", "AB:CD"],
])("an invalid %s is reported by name", (name, value) => {
  expect(() => new Settings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name} must be`);
});

test("the message for an invalid URL omits its value", () => {
  const environment = { ...REQUIRED_SETTINGS, DATABASE_URL: "mysql://user:password@db.example" };

  expect(() => new Settings(environment)).toThrow(
    new Error("DATABASE_URL must be a postgres:// URL."),
  );
});

test("an Android package needs a certificate fingerprint", () => {
  const environment = { ...REQUIRED_SETTINGS, ANDROID_PACKAGE: "example.dawnstand" };

  expect(() => new Settings(environment)).toThrow("must be set together");
});

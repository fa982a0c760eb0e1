import { expect, test } from "vitest";

import { parseSettings } from "./settings";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/longlead",
  PUBLIC_URL: "http://127.0.0.1:4000/",
  SECRET_KEY: "k".repeat(32),
  NETWORK_ISSUER: "https://network.example.org",
  NETWORK_CLIENT_ID: "longlead",
  NETWORK_CLIENT_SECRET: "secret",
};

test("removes a trailing slash from PUBLIC_URL", () => {
  expect(parseSettings(VALID_ENVIRONMENT).PUBLIC_URL).toBe("http://127.0.0.1:4000");
});

test.each(Object.keys(VALID_ENVIRONMENT))("names %s when it is missing", (name) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: "" })).toThrow(`${name} is required`);
});

test.each([
  [{ SECRET_KEY: "short" }, "SECRET_KEY must have at least 32"],
  [{ PORT: "eighty" }, "PORT"],
  [{ PUBLIC_URL: "vet.example.org" }, "PUBLIC_URL must be an https URL"],
  [{ PUBLIC_URL: "http://vet.example.org" }, "PUBLIC_URL must use https"],
  [{ NETWORK_ISSUER: "http://127.0.0.1.example.org" }, "NETWORK_ISSUER must use https"],
  [{ PUBLIC_URL: "https://vet.example.org" }, "TURN_URLS is required"],
  [{ TURN_URLS: "turn:relay.example.org" }, "TURN_SECRET is required"],
  [{ SMTP_URL: "smtp://mail.example.org" }, "MAIL_FROM is required"],
])("rejects %j", (overrides, expectedMessage) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

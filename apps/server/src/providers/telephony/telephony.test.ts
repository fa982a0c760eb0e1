import { describe, expect, test } from "vitest";

import { isHopAllowed } from "./mediaDownload";
import { isValidSignature } from "./signature";

describe("isValidSignature", () => {
  // The vector that Twilio publishes for this scheme.
  const request = {
    url: "https://mycompany.com/myapp.php?foo=1&bar=2",
    fields: {
      CallSid: "CA1234567890ABCDE",
      Caller: "+14158675309",
      Digits: "1234",
      From: "+14158675309",
      To: "+18005551212",
    },
    signatures: ["RSOYDt4T1cUTdK1PDd93/VVr8B8="],
  };

  test("accepts the published vector", () => {
    expect(isValidSignature("12345", request)).toBe(true);
  });

  test("accepts a signature that omits the URL's port", () => {
    expect(
      isValidSignature("12345", {
        ...request,
        url: "https://mycompany.com:8443/myapp.php?foo=1&bar=2",
      }),
    ).toBe(true);
  });

  test("rejects a changed field", () => {
    expect(
      isValidSignature("12345", { ...request, fields: { ...request.fields, Digits: "1" } }),
    ).toBe(false);
  });

  test("rejects a changed query", () => {
    expect(isValidSignature("12345", { ...request, url: `${request.url}&baz=3` })).toBe(false);
  });
});

describe("isHopAllowed", () => {
  const publicHost = [{ address: "93.184.216.34" }];

  test.each(["127.0.0.1", "10.0.0.5", "169.254.0.1", "::1", "::ffff:192.168.0.1"])(
    "refuses a redirect from a public host to %s",
    (address) => {
      expect(isHopAllowed(publicHost, [...publicHost, { address }])).toBe(false);
    },
  );

  test("lets a self-hosted provider redirect within its private network", () => {
    expect(isHopAllowed([{ address: "10.0.0.4" }], [{ address: "10.0.0.5" }])).toBe(true);
  });
});

import { createHmac, timingSafeEqual } from "node:crypto";

export const SIGNATURE_HEADERS = ["X-Twilio-Signature", "X-SignalWire-Signature"];

export type FormFields = Record<string, string | string[]>;

function computeSignature(signingKey: string, url: string, fields: FormFields): Buffer {
  // The default sort compares code units, as providers do.
  const parts = Object.keys(fields)
    .sort()
    .flatMap((name) =>
      [fields[name] ?? []]
        .flat()
        .sort()
        .map((value) => name + value),
    );
  return createHmac("sha1", signingKey)
    .update(url + parts.join(""))
    .digest();
}

/** Providers differ on whether the port is part of the signed URL. */
function listUrlVariants(url: string): string[] {
  const { protocol, hostname, port } = new URL(url);
  const pathAndQuery = url.slice(url.indexOf("/", `${protocol}//`.length));
  const explicitPort = port || (protocol === "https:" ? "443" : "80");
  return [
    `${protocol}//${hostname}${pathAndQuery}`,
    `${protocol}//${hostname}:${explicitPort}${pathAndQuery}`,
  ];
}

export function isValidSignature(
  signingKey: string,
  request: { url: string; fields: FormFields; signatures: string[] },
): boolean {
  const receivedDigests = request.signatures.map((signature) => Buffer.from(signature, "base64"));
  return listUrlVariants(request.url).some((url) => {
    const expected = computeSignature(signingKey, url, request.fields);
    return receivedDigests.some(
      (received) => received.length === expected.length && timingSafeEqual(received, expected),
    );
  });
}

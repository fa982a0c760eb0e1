import type { LookupAddress } from "node:dns";
import { lookup } from "node:dns/promises";

import { MAX_UPLOAD_BYTES } from "@longlead/shared/limits";
import ipaddr from "ipaddr.js";
import { Agent, request } from "undici";

import { buildAuthorization } from "./restClient";
import type { ProviderAccount } from "./types";

const MAX_REDIRECTS = 4;
const DOWNLOAD_TIMEOUT_MS = 30_000;

function isPublicAddress({ address }: Pick<LookupAddress, "address">): boolean {
  return ipaddr.process(address).range() === "unicast";
}

/** A public host must not be able to point the server at a private address. */
export function isHopAllowed(
  source: Pick<LookupAddress, "address">[],
  target: Pick<LookupAddress, "address">[],
): boolean {
  return !source.some(isPublicAddress) || target.every(isPublicAddress);
}

function resolveHost(url: URL): Promise<LookupAddress[]> {
  return lookup(url.hostname.replace(/^\[|\]$/g, ""), { all: true });
}

/** Connects only to `addresses`, so a second DNS answer cannot bypass the check. */
async function requestHop(
  url: URL,
  addresses: LookupAddress[],
  headers: Record<string, string>,
  signal: AbortSignal,
): Promise<Buffer | URL> {
  const dispatcher = new Agent({
    maxResponseSize: MAX_UPLOAD_BYTES,
    autoSelectFamily: true,
    connect: { lookup: (_hostname, _options, callback) => callback(null, addresses) },
  });
  try {
    const {
      statusCode,
      headers: responseHeaders,
      body,
    } = await request(url, { dispatcher, headers, signal });
    if (statusCode === 200) return Buffer.from(await body.arrayBuffer());
    await body.dump();
    if (statusCode < 400 && typeof responseHeaders.location === "string")
      return new URL(responseHeaders.location, url);
    throw new Error(`Media download failed: statusCode=${statusCode}`);
  } finally {
    await dispatcher.destroy();
  }
}

export async function downloadProviderMedia(
  account: ProviderAccount,
  mediaUrl: string,
): Promise<Buffer> {
  const providerUrl = new URL(account.baseUrl);
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  let sourceAddresses = await resolveHost(providerUrl);
  let url = new URL(mediaUrl);

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
    const addresses = await resolveHost(url);
    if (!isHopAllowed(sourceAddresses, addresses)) {
      throw new Error(`Media download refused: host ${url.hostname} resolves to a private address`);
    }
    const headers: Record<string, string> =
      url.origin === providerUrl.origin ? { authorization: buildAuthorization(account) } : {};
    const result = await requestHop(url, addresses, headers, signal);
    if (!(result instanceof URL)) return result;
    url = result;
    sourceAddresses = addresses;
  }
  throw new Error(`Media download exceeded MAX_REDIRECTS=${MAX_REDIRECTS}`);
}

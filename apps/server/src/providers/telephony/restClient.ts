import type * as z from "zod";

import { PROVIDER_TIMEOUT_MS, type ProviderAccount, TelephonyError } from "./types";
import { errorResourceSchema } from "./wireSchemas";

/** After these errors no byte of the request has reached the provider. */
const CONNECT_ERROR_CODES = ["ECONNREFUSED", "ENOTFOUND", "EAI_AGAIN", "UND_ERR_CONNECT_TIMEOUT"];

export type RestClient = <Resource>(
  schema: z.ZodType<Resource>,
  path: string,
  form?: URLSearchParams,
) => Promise<Resource>;

export function buildAuthorization({ accountId, secret }: ProviderAccount): string {
  return `Basic ${Buffer.from(`${accountId}:${secret}`).toString("base64")}`;
}

function classifyTransportError(error: unknown): TelephonyError {
  if (error instanceof TelephonyError) return error;
  if (error instanceof Error && error.name === "TimeoutError")
    return new TelephonyError("timed_out");
  const code =
    error instanceof Error ? (error.cause as NodeJS.ErrnoException | undefined)?.code : undefined;
  return new TelephonyError(CONNECT_ERROR_CODES.includes(code ?? "") ? "not_sent" : "interrupted");
}

/** `path` is relative to the account, or absolute on the provider's origin. `form` makes it a POST. */
export function createRestClient(account: ProviderAccount): RestClient {
  const accountUrl = new URL(
    `${account.baseUrl.replace(/\/+$/, "")}/2010-04-01/Accounts/${encodeURIComponent(account.accountId)}/`,
  );

  return async function requestResource(schema, path, form) {
    const { pathname, search } = new URL(path, accountUrl);
    try {
      const response = await fetch(accountUrl.origin + pathname + search, {
        method: form ? "POST" : "GET",
        body: form,
        headers: { Authorization: buildAuthorization(account), Accept: "application/json" },
        redirect: "error",
        signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
      });
      if (response.ok) return schema.parse(await response.json());

      const { code } = errorResourceSchema.parse(await response.json().catch(() => null));
      if (response.status === 429) throw new TelephonyError("not_sent", response.status, code);
      throw new TelephonyError(
        response.status >= 500 ? "interrupted" : "rejected",
        response.status,
        code,
      );
    } catch (error) {
      throw classifyTransportError(error);
    }
  };
}

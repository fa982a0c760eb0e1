import type * as z from "zod";

/**
 * Who may call an endpoint. `member` needs a staff token, `staff` also needs an active membership
 * of the practice in `X-Practice-Id`, and `provider` needs a telephony signature.
 */
export type Access = "public" | "member" | "staff" | "vet" | "companion" | "provider";

/** One definition drives the server's validation, the typed client and the API reference. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Relative to `/api`. The only parameter is `:id`, a UUID. */
  path: string;
  access: Access;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType | "bytes";
  response: z.ZodType | "bytes" | "xml" | "redirect";
  successStatus?: 201;
}

export function defineEndpoints<const Endpoints extends Record<string, Endpoint>>(
  endpoints: Endpoints,
): Endpoints {
  return endpoints;
}

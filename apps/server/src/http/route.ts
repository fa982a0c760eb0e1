import type { Access, Endpoint } from "@longlead/shared/api/endpoint";
import type * as z from "zod";

import type { ClientCaller, Context, MemberCaller, PracticeScope } from "../context";
import type { MediaFile } from "../media/queries";
import type { ProviderAccount } from "../providers/telephony/types";

/** What authentication establishes for each access level. */
export interface AccessGrants extends Record<Access, { scope: Context }> {
  public: { scope: Context };
  member: { scope: Context; caller: MemberCaller };
  staff: { scope: PracticeScope; caller: MemberCaller };
  vet: { scope: PracticeScope; caller: MemberCaller };
  companion: { scope: PracticeScope; caller: ClientCaller };
  provider: { scope: PracticeScope; account: ProviderAccount };
}

type Parsed<Schema> = Schema extends z.ZodType
  ? z.output<Schema>
  : Schema extends "bytes"
    ? Buffer
    : undefined;

type RouteInput<E extends Endpoint> = AccessGrants[E["access"]] & {
  id: string;
  query: Parsed<E["query"]>;
  body: Parsed<E["body"]>;
  remoteAddress: string;
};

/** A string is the XML document or the redirect's target. */
type RouteOutput<E extends Endpoint> = E["response"] extends z.ZodType
  ? z.output<E["response"]>
  : E["response"] extends "bytes"
    ? MediaFile
    : string;

export interface Route {
  endpoint: Endpoint;
  handleRequest: (input: never) => Promise<unknown>;
}

export function defineRoute<const E extends Endpoint>(
  endpoint: E,
  handleRequest: (input: RouteInput<E>) => Promise<RouteOutput<E>>,
): Route {
  return { endpoint, handleRequest };
}

import type { Access } from "@longlead/shared/api/endpoint";
import { createError } from "@longlead/shared/api/errors";
import { idSchema } from "@longlead/shared/schemas/common";
import type { Request } from "express";

import { authenticateMember, authenticateStaff } from "../auth/access";
import { authenticateClient } from "../companion/access";
import type { Context } from "../context";
import { findProviderAccount } from "../practices/providerAccounts";
import {
  type FormFields,
  isValidSignature,
  SIGNATURE_HEADERS,
} from "../providers/telephony/signature";
import type { AccessGrants } from "./route";

function readBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";
}

function authenticateStaffRequest(
  context: Context,
  request: Request,
): Promise<AccessGrants["staff"]> {
  return authenticateStaff(context, readBearerToken(request), request.get("X-Practice-Id"));
}

export const authenticators: {
  [Level in Access]: (context: Context, request: Request) => Promise<AccessGrants[Level]>;
} = {
  public: (context) => Promise.resolve({ scope: context }),
  member: async (context, request) => ({
    scope: context,
    caller: await authenticateMember(context, readBearerToken(request)),
  }),
  staff: authenticateStaffRequest,
  companion: (context, request) => authenticateClient(context, readBearerToken(request)),

  async vet(context, request) {
    const grant = await authenticateStaffRequest(context, request);
    if (grant.caller.member.role !== "vet") throw createError("vet_required");
    return grant;
  },

  async provider(context, request) {
    const practiceId = idSchema.safeParse(request.params.id).data;
    if (!practiceId) throw createError("invalid_signature");
    const scope = { ...context, practiceId };
    const account = await findProviderAccount(scope);
    const signedRequest = {
      url: context.settings.PUBLIC_URL + request.originalUrl,
      fields: (request.body ?? {}) as FormFields,
      signatures: SIGNATURE_HEADERS.flatMap((header) => request.get(header) ?? []),
    };
    if (!account || !isValidSignature(account.signingKey, signedRequest))
      throw createError("invalid_signature");
    return { scope, account };
  },
};

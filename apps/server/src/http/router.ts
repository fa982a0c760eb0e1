import { promisify } from "node:util";

import type { Endpoint } from "@longlead/shared/api/endpoint";
import { createError } from "@longlead/shared/api/errors";
import { MAX_UPLOAD_BYTES } from "@longlead/shared/limits";
import { idSchema } from "@longlead/shared/schemas/common";
import express, { type Request, type Response, type Router } from "express";
import ipaddr from "ipaddr.js";

import type { Context } from "../context";
import type { MediaFile } from "../media/queries";
import type { RequestTracker } from "../requestTracker";
import { authenticators } from "./authenticators";
import { parseInput } from "./errors";
import { getRequestLogger } from "./requestLog";
import type { Route } from "./route";

const MAX_JSON_BYTES = 256_000;

const readJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));
const readFormBody = promisify(express.urlencoded({ limit: MAX_JSON_BYTES }));
const readRawBody = promisify(express.raw({ limit: MAX_UPLOAD_BYTES, type: () => true }));

async function readBody(
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (!endpoint.body) return undefined;
  if (endpoint.body !== "bytes") {
    if (endpoint.access !== "provider") await readJsonBody(request, response);
    return parseInput(endpoint.body, request.body ?? {});
  }
  // The parser would read an oversized upload to its end before reporting it.
  if (Number(request.get("Content-Length")) > MAX_UPLOAD_BYTES) {
    throw createError("too_large", {
      message: `A file can be at most ${MAX_UPLOAD_BYTES / 1e6} MB.`,
    });
  }
  await readRawBody(request, response);
  return request.body ?? Buffer.alloc(0);
}

function readId(endpoint: Endpoint, request: Request): string | undefined {
  if (!endpoint.path.includes(":id")) return undefined;
  const id = idSchema.safeParse(request.params.id).data;
  if (!id) throw createError("not_found");
  return id;
}

/** An IPv6 subscriber controls a whole /64, so rate limits apply to that prefix. */
function readRemoteAddress(request: Request): string {
  if (!request.ip || !ipaddr.isValid(request.ip)) return "unknown";
  return ipaddr.process(request.ip).toNormalizedString().split(":").slice(0, 4).join(":");
}

function sendOutput(endpoint: Endpoint, response: Response, output: unknown): void {
  if (endpoint.response === "redirect") {
    response.redirect(output as string);
  } else if (endpoint.response === "xml") {
    response.type("text/xml").send(output);
  } else if (endpoint.response === "bytes") {
    const file = output as MediaFile;
    if (file.contentType === "application/octet-stream")
      response.attachment(`attachment.${file.extension}`);
    response.type(file.contentType).send(file.bytes);
  } else {
    response.status(endpoint.successStatus ?? 200).json(output);
  }
}

async function answerRequest(
  context: Context,
  { endpoint, handleRequest }: Route,
  request: Request,
  response: Response,
): Promise<void> {
  response.set("Cache-Control", "no-store");
  // A provider's signature covers its form. Every other body is read after authentication.
  if (endpoint.access === "provider") await readFormBody(request, response);
  const grant = await authenticators[endpoint.access](
    { ...context, logger: getRequestLogger(response) },
    request,
  );
  const input = {
    ...grant,
    id: readId(endpoint, request),
    query: endpoint.query && parseInput(endpoint.query, request.query),
    body: await readBody(endpoint, request, response),
    remoteAddress: readRemoteAddress(request),
  };
  sendOutput(endpoint, response, await handleRequest(input as never));
}

export function createApiRouter(
  context: Context,
  routes: Route[],
  { trackRequest }: RequestTracker,
): Router {
  const router = express.Router();
  for (const route of routes) {
    const method = route.endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>;
    router[method](route.endpoint.path, (request, response) =>
      trackRequest(answerRequest(context, route, request, response)),
    );
  }
  router.use(() => {
    throw createError("not_found");
  });
  return router;
}

import compression from "compression";
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from "express";
import helmet from "helmet";

import type { Context } from "../context";
import { COMPANION_BUILD_DIRECTORY, CONSOLE_BUILD_DIRECTORY } from "../paths";
import type { RequestTracker } from "../requestTracker";
import type { Settings } from "../settings";
import { normalizeError } from "./errors";
import { createRequestLog, getRequestLogger } from "./requestLog";
import { createApiRouter } from "./router";
import { apiRoutes } from "./routes";
import { createWebBuildRouter } from "./webBuilds";

function createSecurityHeaders({ PUBLIC_URL, SENTRY_DSN }: Settings): RequestHandler {
  const crashReportOrigins = SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [];
  return helmet({
    // Any opener policy detaches the sign-in popup when it returns from the network's origin.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        "connect-src": [
          "'self'",
          "blob:",
          "data:",
          PUBLIC_URL.replace(/^http/, "ws"),
          ...crashReportOrigins,
        ],
        "img-src": ["'self'", "blob:", "data:"],
        "media-src": ["'self'", "blob:"],
        "font-src": ["'self'", "data:"],
        "style-src": ["'self'", "'unsafe-inline'"],
        "upgrade-insecure-requests": null,
      },
    },
  });
}

const sendError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { status, ...body } = normalizeError(error, getRequestLogger(response)).toJSON();
  response.status(status).json(body);
};

export function createHttpApp(context: Context, tracker: RequestTracker): Express {
  return express()
    .set("trust proxy", context.settings.TRUST_PROXY)
    .set("etag", false)
    .use(createRequestLog(context.logger), createSecurityHeaders(context.settings), compression())
    .use("/api", createApiRouter(context, apiRoutes, tracker))
    .use("/companion", createWebBuildRouter(COMPANION_BUILD_DIRECTORY))
    .use(createWebBuildRouter(CONSOLE_BUILD_DIRECTORY))
    .use(sendError);
}

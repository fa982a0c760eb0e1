import { randomUUID } from "node:crypto";

import type { RequestHandler, Response } from "express";
import type { Logger } from "pino";

export function getRequestLogger(response: Response): Logger {
  return response.locals.logger as Logger;
}

/** Logs the route's pattern and never the URL, which may hold a code or a search term. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.locals.logger = logger.child({ requestId });
    response.set("X-Request-Id", requestId);
    response.once("finish", () => {
      getRequestLogger(response).info(
        {
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        "request completed",
      );
    });
    next();
  };
}

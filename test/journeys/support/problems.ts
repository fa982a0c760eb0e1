import type { BrowserContext } from "@playwright/test";

/** Chromium itself logs these for a failed request or a closed socket, which journeys provoke. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket (connection to|is already in CLOSING))/;
const EXTERNAL_URL = /^(https?|wss?):\/\/(?!127\.0\.0\.1[:/])/;

/** Appends the context's console errors, uncaught errors and external requests to `problems`. */
export function collectProblems(context: BrowserContext, problems: string[]): void {
  context.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_LOG.test(message.text()))
      problems.push(message.text());
  });
  context.on("weberror", (webError) =>
    problems.push(webError.error().stack ?? webError.error().message),
  );
  context.on("request", (request) => {
    if (EXTERNAL_URL.test(request.url())) problems.push(`External request: ${request.url()}`);
  });
}

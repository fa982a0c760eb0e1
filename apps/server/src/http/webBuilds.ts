import express, { type Router } from "express";
import servePrecompressed from "express-static-gzip";

const HASHED_ASSET_PATHS = ["/assets", "/_expo"];

/** Serves a single-page app. A missing build directory answers 404. */
export function createWebBuildRouter(buildDirectory: string): Router {
  const router = express.Router();
  for (const path of HASHED_ASSET_PATHS) {
    router.use(
      path,
      servePrecompressed(buildDirectory + path, {
        enableBrotli: true,
        serveStatic: { immutable: true, maxAge: "1y", fallthrough: false },
      }),
    );
  }
  router.use(express.static(buildDirectory));
  router.get("/{*route}", (_request, response) =>
    response.sendFile("index.html", { root: buildDirectory }),
  );
  return router;
}

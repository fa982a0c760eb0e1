import { fork } from "node:child_process";
import { extname } from "node:path";

import pLimit from "p-limit";

const TRANSCODE_TIMEOUT_MS = 30_000;
const MAX_PARALLEL_PROCESSES = 2;

/** The child's module sits beside this one, both in the source tree and in the bundle. */
const PROCESS_MODULE_URL = new URL(`transcodeProcess${extname(import.meta.url)}`, import.meta.url);

export interface TranscodeRequest {
  source: "opus" | "pcm" | "amr" | "heic";
  bytes: Uint8Array;
  /** Decoding stops past this length, because a container can understate its duration. */
  maxSeconds: number;
}

/** MP3 for audio and JPEG for HEIC. `bytes` is empty when the audio exceeds `maxSeconds`. */
export interface TranscodeResult {
  bytes: Buffer;
  durationSec: number;
}

const limitConcurrency = pLimit(MAX_PARALLEL_PROCESSES);

/** The WebAssembly codecs run in a child process, so they can be killed and block nothing. */
export function transcodeMedia(request: TranscodeRequest): Promise<TranscodeResult> {
  return limitConcurrency(
    () =>
      new Promise<TranscodeResult>((resolve, reject) => {
        const child = fork(PROCESS_MODULE_URL, {
          serialization: "advanced",
          timeout: TRANSCODE_TIMEOUT_MS,
          killSignal: "SIGKILL",
          stdio: "ignore",
        });
        child.once("message", (result) => {
          resolve(result as TranscodeResult);
          child.kill();
        });
        child.on("error", reject);
        child.once("exit", (exitCode, signal) =>
          reject(
            new Error(
              `Transcoding ${request.source} failed: exitCode=${exitCode} signal=${signal}`,
            ),
          ),
        );
        child.send(request);
      }),
  );
}

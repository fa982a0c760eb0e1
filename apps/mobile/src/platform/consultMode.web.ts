import { holdWakeLock } from "@longlead/shared/room/browserPlatform";

/** Keeps the screen awake; a browser chooses the audio route itself. Returns the undo function. */
export function enterConsultMode(): () => void {
  return holdWakeLock(window);
}

export function getServerUrl(): string {
  return location.origin;
}

/** A page cannot open the browser's settings, so the screens describe the way instead. */
export const openSystemSettings: (() => Promise<void>) | null = null;

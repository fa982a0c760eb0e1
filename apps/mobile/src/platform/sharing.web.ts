import type { Sharing } from "./types";

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    // The browser reports a dismissed share sheet as an error.
    if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
  }
}

export const sharing: Sharing = {
  shareText: "share" in navigator ? shareText : undefined,
  shareFile(uri, fileName) {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
    return Promise.resolve();
  },
};

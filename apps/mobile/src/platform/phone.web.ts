import type { DevicePhone } from "./types";

function openLink(href: string): void {
  Object.assign(document.createElement("a"), { href, target: "_blank" }).click();
}

export const devicePhone: DevicePhone = {
  canPlaceCalls: true,
  // An sms: link carries no attachment, and a desktop browser has nothing to open it with.
  canSendText: (hasAttachment) =>
    Promise.resolve(!hasAttachment && /iPhone|Android.*Mobile/.test(navigator.userAgent)),
  openDialer: (e164) => Promise.resolve(openLink(`tel:${e164}`)),
  composeText({ toE164, body }) {
    openLink(`sms:${toE164}?&body=${encodeURIComponent(body)}`);
    return Promise.resolve("unknown");
  },
};

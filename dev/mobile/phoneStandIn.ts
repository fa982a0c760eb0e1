import type { DevicePhone } from "@longlead/mobile/src/platform/types";
import { useAccountStore } from "@longlead/mobile/src/stores/account";
import { askToConfirm } from "@longlead/mobile/src/stores/feedback";

/** Plays the member's own phone. Its texts and calls appear on the dev page's handsets. */
export function createPhoneStandIn(controlUrl: string): DevicePhone {
  async function postFromOwnPhone(path: string, fields: object): Promise<void> {
    const from = useAccountStore.getState().account?.member.mobileE164 ?? "Unlisted mobile";
    await fetch(`${controlUrl}/${path}`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ ...fields, from }),
    });
  }

  return {
    canPlaceCalls: true,
    canSendText: () => Promise.resolve(true),
    openDialer: (to) => postFromOwnPhone("calls", { to }),
    async composeText({ toE164, body, attachment }) {
      const text = attachment ? `${body} [${attachment.contentType} attached]` : body;
      if (
        !(await askToConfirm({
          title: "Your phone's composer (stand-in)",
          text: `To ${toE164}: ${text}`,
          confirmLabel: "Send text",
        }))
      )
        return "cancelled";
      await postFromOwnPhone("texts", { to: toE164, body: text });
      return "sent";
    },
  };
}

import type { Clock, Services } from "@longlead/server/context";
import { createSmtpMailer } from "@longlead/server/providers/mail";
import { createServices } from "@longlead/server/services";
import type { Settings } from "@longlead/server/settings";

import { LOOPBACK } from "../support/httpServer";
import { type Mailbox, startMailbox } from "./mailbox";
import { type NetworkStandIn, startNetwork } from "./network/network";
import { createPushStandIn, type PushStandIn } from "./push";
import { startTelephony, type TelephonyStandIn } from "./telephony/provider";

export interface StandIns {
  mailbox: Mailbox;
  network: NetworkStandIn;
  telephony: TelephonyStandIn;
  push: PushStandIn;
  /** The settings that point the production adapters at these stand-ins. */
  environment: Record<string, string>;
  buildServices: (settings: Settings) => Services;
  close: () => Promise<void>;
}

export async function startStandIns({
  publicUrl,
  clock,
  host = LOOPBACK,
}: {
  publicUrl: string;
  clock: Clock;
  host?: string;
}): Promise<StandIns> {
  const mailbox = await startMailbox();
  const network = await startNetwork({
    host,
    publicUrl,
    mailer: createSmtpMailer(mailbox.smtpUrl, "network@example.org"),
  });
  const telephony = await startTelephony(() => clock.getDate());
  const push = createPushStandIn();
  return {
    mailbox,
    network,
    telephony,
    push,
    environment: {
      PUBLIC_URL: publicUrl,
      NETWORK_ISSUER: network.issuer,
      NETWORK_CLIENT_ID: network.clientId,
      NETWORK_CLIENT_SECRET: network.clientSecret,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: "longlead@example.org",
    },
    buildServices: (settings) => ({ ...createServices(settings), clock, push }),
    close: async () =>
      void (await Promise.all([mailbox.close(), network.close(), telephony.close()])),
  };
}

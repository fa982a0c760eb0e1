import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer as readBuffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import { LOOPBACK } from "../support/httpServer";

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailbox {
  smtpUrl: string;
  mails: ReceivedMail[];
  close: () => Promise<void>;
}

export async function startMailbox(): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      readBuffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = "", text = "" }) => {
          mails.push(
            ...session.envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })),
          );
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK);
  await once(listener, "listening");
  return {
    smtpUrl: `smtp://${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

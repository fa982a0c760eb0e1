import { type Services, systemClock } from "./context";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./providers/mail";
import { createOidcNetwork } from "./providers/network";
import { createRestTelephony } from "./providers/telephony/restTelephony";
import type { Settings } from "./settings";

export function createServices(settings: Settings): Services {
  return {
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    network: createOidcNetwork(settings),
    createTelephony: createRestTelephony,
    mailer:
      settings.SMTP_URL && settings.MAIL_FROM
        ? createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM)
        : undefined,
  };
}

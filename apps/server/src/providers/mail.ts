import { createTransport } from "nodemailer";

export interface Mailer {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}

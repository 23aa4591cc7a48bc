import { createTransport } from "nodemailer";
import type { Mail, MailService } from "../ports/mail";

/** Someone is waiting on each mail, so a server that doesn't answer is given up on in seconds. */
export function createSmtpMail(url: string, from: string): MailService {
  const transport = createTransport({
    url,
    dnsTimeout: 3000,
    connectionTimeout: 3000,
    greetingTimeout: 3000,
    socketTimeout: 6000,
  });
  return {
    async send(mail: Mail): Promise<void> {
      await transport.sendMail({ from, ...mail });
    },
  };
}

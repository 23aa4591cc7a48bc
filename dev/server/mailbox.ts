import type { Mail, MailService } from "@windowsill/backend/ports/mail";

export interface Mailbox extends MailService {
  /** Newest first: everyone's mail, or that of one address. */
  read(to?: string): Mail[];
}

export function createMailbox(): Mailbox {
  const messages: Mail[] = [];
  return {
    async send(mail: Mail): Promise<void> {
      messages.unshift(mail);
    },
    read: (to?: string) => messages.filter((mail) => !to || mail.to === to),
  };
}

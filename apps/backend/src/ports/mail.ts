export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailService {
  send(mail: Mail): Promise<void>;
}

import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  return createTransport(smtpUrl, { from: senderAddress });
}

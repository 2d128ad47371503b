import { createTransport, type SendMailOptions } from 'nodemailer';
import pTimeout from 'p-timeout';
import type { Config } from '../config';

export interface Mailer {
  /** Rejects with Nodemailer's error, or with p-timeout's `TimeoutError`, after which the mail may still go out. */
  sendMail(options: SendMailOptions): Promise<void>;
}

/** Below the clients' request timeout of 15 s. */
const SEND_TIMEOUT_MS = 10_000;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createMailer({ SMTP_URL, MAIL_FROM }: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(
    {
      url: SMTP_URL,
      requireTLS: !LOOPBACK_HOSTS.includes(new URL(SMTP_URL).hostname),
      connectionTimeout: 5000,
      greetingTimeout: 5000,
      socketTimeout: 8000,
      disableFileAccess: true,
      disableUrlAccess: true,
    },
    { from: MAIL_FROM },
  );
  return {
    async sendMail(options) {
      await pTimeout(transport.sendMail(options), { milliseconds: SEND_TIMEOUT_MS });
    },
  };
}

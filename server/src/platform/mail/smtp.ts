import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// Well within the time after which the queue takes a job for abandoned.
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export function smtpMailer(url: string, from: string): Mailer {
  const address = new URL(url);
  for (const [option, milliseconds] of Object.entries(TIMEOUTS_MS)) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, String(milliseconds));
  }
  const transport = createTransport(address.href, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

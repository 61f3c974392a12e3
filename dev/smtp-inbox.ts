import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface SmtpInbox {
  url: string;
  stop: () => Promise<void>;
}

/** A real SMTP server on loopback, which hands each mail it gets to `onMail`. */
export async function startSmtpInbox(
  onMail: (to: string, mail: Email) => void,
  port = 0,
): Promise<SmtpInbox> {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      void buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then((mail) => envelope.rcptTo.forEach(({ address }) => onMail(address, mail)))
        .then(() => done(), done);
    },
  });
  // A sender that is killed drops its connection.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}

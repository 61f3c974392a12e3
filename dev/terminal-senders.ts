import type { Mailer, SmsSender } from '../server/src/platform';

function show(heading: string, text: string): Promise<void> {
  console.log(`\n┌ ${heading}\n${text.replace(/^/gm, '│ ')}\n└`);
  return Promise.resolve();
}

export const terminalMailer: Mailer = {
  send: ({ to, subject, text }) => show(`Mail to ${to}: ${subject}`, text),
};

export const terminalSms: SmsSender = {
  send: ({ to, text }) => show(`SMS to ${to}`, text),
};

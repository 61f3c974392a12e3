import { documentPage, html, type Language } from '@stewardry/contract';
import type { Mail } from './mailer';

const BUTTON =
  'display:inline-block;padding:12px 24px;border-radius:24px;background:#DABC4E;color:#16241B;font-size:16px;font-weight:700;text-decoration:none';
const CODE =
  'display:inline-block;padding:12px 20px;border-radius:12px;background:#F5EFD3;font-size:30px;font-weight:700;letter-spacing:6px';

interface Letter {
  to: string;
  language: Language;
  subject: string;
  /** A one-time code, set large above the text. */
  code?: string;
  paragraphs: readonly string[];
  action?: { label: string; url: string };
}

/** A short mail, as plain text and as HTML. */
export function writeLetter({ to, language, subject, code, paragraphs, action }: Letter): Mail {
  const content = html`${code && html`<p><span dir="ltr" style="${CODE}">${code}</span></p>`}
  ${paragraphs.map((text) => html`<p style="font-size:16px">${text}</p>`)}
  ${action && html`<p><a href="${action.url}" style="${BUTTON}">${action.label}</a></p>`}`;
  const institution = { name: 'Stewardry', address: null };
  return {
    to,
    subject,
    text: [code, ...paragraphs, action && `${action.label}:\n${action.url}`]
      .filter(Boolean)
      .join('\n\n'),
    html: documentPage({ language, institution, title: subject }, content).markup,
  };
}

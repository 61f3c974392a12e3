import { translate, type Language, type MessageParams } from '@stewardry/contract';
import { queueMail, writeLetter, type PublicContext } from '#platform';

const WHERE_TO_UNDO = { passwordChanged: '/forgot-password', phoneAdded: '/settings' };

/** Tells an account's owner that there is a new way into it. */
export async function mailSecurityNotice(
  ctx: PublicContext,
  { email, language }: { email: string; language: Language },
  event: keyof typeof WHERE_TO_UNDO,
  params?: MessageParams,
): Promise<void> {
  const letter = writeLetter({
    to: email,
    language,
    subject: translate(language, `identity.${event}.subject`),
    paragraphs: [translate(language, `identity.${event}.body`, params)],
    action: {
      label: translate(language, `identity.${event}.action`),
      url: ctx.services.publicUrl + WHERE_TO_UNDO[event],
    },
  });
  await queueMail(ctx, letter, { capped: false });
}

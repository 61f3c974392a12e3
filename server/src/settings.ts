import * as z from 'zod';

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const expected = `a whole number from ${min} to ${max}`;
  return z.coerce.number(expected).int(expected).min(min, expected).max(max, expected);
}

// Each message completes the sentence "Set NAME to …".
const MAIL_FROM = 'the sender of mail, such as "Stewardry <office@example.org>"';
const schema = z.object({
  DATABASE_URL: z
    .string("PostgreSQL's address, such as postgres://user:password@host/stewardry")
    .regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "your mail server's address, such as smtps://user:password@mail.example.org",
  }),
  MAIL_FROM: z.string(MAIL_FROM).regex(/^([^\s@<>]+@[^\s@<>]+|[^\r\n<>]*<[^\s@<>]+@[^\s@<>]+>)$/),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'the address that people open, without a path, such as https://books.example.org',
    })
    .regex(/^\w+:\/\/[^/?#]+\/?$/)
    .transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(1, 65_535).default(3000),
  DATABASE_CONNECTIONS: wholeNumber(2, 200).default(10),
  TRUSTED_PROXIES: z.string().optional(),
  SIGN_UP: z.enum(['open', 'invited'], 'open or invited').default('open'),
  DAILY_MAIL_CAP: wholeNumber(1, 1_000_000).optional(),
  SMS_URL: z
    .url({
      protocol: /^https?$/,
      error:
        "your SMS gateway's address, without a user name, such as https://sms.example.org/send",
    })
    .regex(/^\w+:\/\/[^/@]+(\/|$)/)
    .optional(),
  SMS_TOKEN: z.string().optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'fatal'], 'info, warn, error or fatal')
    .default('info'),
});

export type Settings = z.output<typeof schema>;

export class SettingError extends Error {}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const sentences = result.error.issues.map(
    ({ path, message }) => `Set ${path.join()} to ${message}.`,
  );
  throw new SettingError([...new Set(sentences)].join('\n'));
}

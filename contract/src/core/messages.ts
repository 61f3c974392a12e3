import { createInstance } from 'i18next';
import { ar } from '../locales/ar';
import { en } from '../locales/en';
import { formatDay, formatMoney, formatQuantity, isolateFigure } from './format';
import { pickLanguage, type Language } from './languages';

type Catalogue = typeof en;
type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** Names a text that the server writes: a refusal, notification, log sentence, mail or document. */
export type MessageKey = {
  [Module in keyof Catalogue]: `${Module}.${WithoutPlural<keyof Catalogue[Module]> & string}`;
}[keyof Catalogue];

export type MessageParams = Record<string, string | number | null>;

const messages = createInstance();
void messages.init({
  initAsync: false,
  fallbackLng: 'en',
  nsSeparator: false,
  resources: { en: { translation: en }, ar: { translation: ar } },
  // The result is plain text; whatever puts it into HTML escapes it there.
  interpolation: { escapeValue: false },
});

const formatter = messages.services.formatter;
formatter?.add('money', (value: string, language, params: { currency: string }) =>
  isolateFigure(formatMoney(value, params.currency), pickLanguage(language)),
);
formatter?.add('quantity', (value: string) => formatQuantity(value));
formatter?.add('day', (value: string, language) => formatDay(value, pickLanguage(language)));
formatter?.add('month', (value: string, language) =>
  formatDay(value, pickLanguage(language), 'MMM yyyy'),
);
formatter?.add('message', (key: MessageKey, language) => translate(pickLanguage(language), key));

/**
 * A text may format a parameter: `{{total, money}}` (with a `currency` parameter),
 * `{{qty, quantity}}`, `{{date, day}}`, `{{date, month}}`, or `{{role, message}}` for a key.
 */
export function translate(language: Language, key: MessageKey, params: MessageParams = {}): string {
  const count = typeof params.count === 'number' ? params.count : undefined;
  const lookUp = messages.t as (key: string, options: object) => string;
  return lookUp(key, { lng: language, count, currency: params.currency, replace: params });
}

export function isMessageKey(key: string): key is MessageKey {
  return (messages.exists as (key: string, options: object) => boolean)(key, { count: 2 });
}

// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { announceLanguage } from '@/device/page';
import { usePreferences } from '@/stores/preferences';
import { ar } from './ar';
import { isolateLatin } from './direction';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    keySeparator: false;
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  initAsync: false,
  lng: usePreferences.getState().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  keySeparator: false,
  resources: { en, ar },
  // React needs no HTML escaped, so the hook serves to keep Latin values whole in Arabic.
  interpolation: { escape: (value) => (i18n.language === 'ar' ? isolateLatin(value) : value) },
});

usePreferences.subscribe(({ language }) => {
  announceLanguage(language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

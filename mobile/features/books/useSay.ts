import { translate, type Say } from '@stewardry/contract';
import { useLanguage } from '@/stores/preferences';

/** The texts that a report shares with its printed form. */
export function useSay(): Say {
  const language = useLanguage();
  return (key, params) => translate(language, key, params);
}

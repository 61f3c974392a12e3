import { translate, type Say } from '@stewardry/contract';
import { useLanguage } from '@/stores/preferences';

/** The contract's texts, which screens share with the server and with printed documents. */
export function useSay(): Say {
  const language = useLanguage();
  return (key, params) => translate(language, key, params);
}

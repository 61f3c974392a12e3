import { translate } from '@stewardry/contract';
import type { ImportField } from '@stewardry/contract/imports';
import { useLanguage } from '@/stores/preferences';

/** A field as templates and exports title its column. */
export function useFieldName(): (field: ImportField) => string {
  const language = useLanguage();
  return (field) => translate(language, `imports.column.${field}`);
}

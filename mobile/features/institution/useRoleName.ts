import { translate, type Role } from '@stewardry/contract';
import { useLanguage } from '@/stores/preferences';

export function useRoleName(): (role: Role) => string {
  const language = useLanguage();
  return (role) => translate(language, `common.role.${role}`);
}

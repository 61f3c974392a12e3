import { can } from '@stewardry/contract';
import { useOrg } from '@/hooks';

/** Whether the user sees anyone's leave and scores besides their own. */
export function useOverseesOthers(): boolean {
  const { role, me } = useOrg();
  return can(role, 'employees.read') || me.approvesFor.length > 0;
}

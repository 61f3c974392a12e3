import { membersApi, type Member } from '@stewardry/contract/institution';
import type { PickerSource } from '@/components';

export const memberSource: PickerSource<Member> = {
  list: membersApi.list,
  get: membersApi.get,
  query: { status: 'active' },
  label: ({ name }) => name,
  description: ({ email }) => email,
};

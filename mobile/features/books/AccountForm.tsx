import {
  ACCOUNT_TYPES,
  accountLabel,
  accountsApi,
  type Account,
  type AccountType,
  type ListedAccount,
} from '@stewardry/contract/books';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  PickerField,
  SheetForm,
  TextField,
  useApiForm,
  type PickerSource,
} from '@/components';

const POSSIBLE_PARENTS: PickerSource<ListedAccount> = {
  list: accountsApi.list,
  get: accountsApi.get,
  query: { takes: 'children' },
  label: accountLabel,
};

interface AccountFormProps {
  account?: ListedAccount;
  /** The type that a new account must have. */
  type?: AccountType;
  typed?: string;
  onSaved: (account: Account) => void;
}

export function AccountForm({ account, type, typed = '', onSaved }: AccountFormProps): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const typedCode = /^\d+$/.test(typed);
  const form = useApiForm(account ? accountsApi.update : accountsApi.create, {
    params: { id: account?.id },
    version: account?.version,
    defaults: {
      code: account?.code ?? (typedCode ? typed : ''),
      name: account?.name ?? (typedCode ? '' : typed),
      type: account?.type ?? type ?? null,
      parentId: account?.parentId ?? null,
    },
    savedMessage: t('account.saved'),
    onSaved,
  });
  const parentId = useWatch({ control: form.control, name: 'parentId' });
  const fixedType = account?.used ? account.type : type;
  return (
    <SheetForm form={form}>
      <TextField form={form} name="code" kind="code" label={t('code')} autoFocus={!account} />
      <TextField form={form} name="name" label={t('common:name')} />
      <PickerField
        form={form}
        name="parentId"
        label={t('account.parent')}
        placeholder={t('account.noParent')}
        source={{ ...POSSIBLE_PARENTS, query: { ...POSSIBLE_PARENTS.query, type: fixedType } }}
        onPicked={(parent) => parent && form.setValue('type', parent.type)}
        clearable
      />
      <ChoiceField
        form={form}
        name="type"
        label={t('type')}
        choices={ACCOUNT_TYPES.map((value) => ({ value, label: t(`type.${value}`) }))}
        disabled={fixedType !== undefined || parentId !== null}
        hint={
          account?.used ? t('account.typeFixed') : parentId ? t('account.typeOfParent') : undefined
        }
      />
    </SheetForm>
  );
}

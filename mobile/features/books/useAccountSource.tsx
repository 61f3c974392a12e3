import {
  accountLabel,
  accountsApi,
  type AccountType,
  type ListedAccount,
} from '@stewardry/contract/books';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, type AddFormProps, type PickerSource } from '@/components';
import { AccountForm } from './AccountForm';

interface AccountChoice {
  type?: AccountType;
  /** For a filter: offers parent accounts too, and doesn't offer to add one. */
  forFilter?: boolean;
}

/** The accounts that can be posted to. */
export function useAccountSource({
  type,
  forFilter,
}: AccountChoice = {}): PickerSource<ListedAccount> {
  const { t } = useTranslation('books');
  const Form = useCallback(
    (props: AddFormProps<ListedAccount>) => <AccountForm {...props} type={type} />,
    [type],
  );
  return {
    list: accountsApi.list,
    get: accountsApi.get,
    query: { type, takes: forFilter ? undefined : 'postings' },
    label: accountLabel,
    description: (account) => dotted(!type && t(`type.${account.type}`), account.parentName),
    add: forFilter ? undefined : { label: t('account.add'), needs: 'books.keep', Form },
  };
}

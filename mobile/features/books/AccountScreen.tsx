import { accountLabel, accountsApi, type ListedAccount } from '@stewardry/contract/books';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import { dotted, editCommand, goBack, LoadedScreen, Sheet, StatusPill } from '@/components';
import { useCan } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { AccountForm } from './AccountForm';
import { Ledger } from './Ledger';

function AccountLedger({ account }: { account: ListedAccount }): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const keepsBooks = useCan('books.keep');
  const [editing, setEditing] = useState(false);
  const { id, code, name, type, archived, version } = account;
  const update = useAction(accountsApi.update, {
    savedMessage: t(archived ? 'account.restored' : 'account.archived'),
  });
  const remove = useAction(accountsApi.remove, {
    savedMessage: t('account.deleted'),
    onSaved: () => goBack('/accounts'),
  });

  async function confirmRemoval(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('account.delete.title', { name: accountLabel(account) }),
      message: t('account.delete.message'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (confirmed) remove.run({ params: { id } });
  }

  return (
    <>
      <Ledger
        accountId={id}
        type={type}
        card={{
          tag: code,
          title: name,
          subtitle: dotted(
            t(`type.${type}`),
            account.parentName,
            account.hasChildren && t('account.withChildren'),
          ),
          status: archived && <StatusPill tone="neutral" label={t('common:archived')} />,
        }}
        actions={[keepsBooks && editCommand(t('account.edit'), () => setEditing(true))]}
        menu={[
          keepsBooks && {
            icon: 'archive-outline',
            label: t(archived ? 'common:restore' : 'common:archive'),
            writes: true,
            onPress: () => update.run({ params: { id }, body: { archived: !archived, version } }),
          },
          keepsBooks &&
            !account.used &&
            !account.hasChildren && {
              icon: 'trash-outline',
              label: t('common:delete'),
              writes: true,
              danger: true,
              onPress: confirmRemoval,
            },
        ]}
      />
      {editing && (
        <Sheet title={t('account.edit')} onClose={() => setEditing(false)}>
          <AccountForm account={account} onSaved={() => setEditing(false)} />
        </Sheet>
      )}
    </>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('books');
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useApiQuery(accountsApi.get, { params: { id } });
  return (
    <LoadedScreen query={read} title={t('ledger')} width="widePage">
      {(account) => <AccountLedger account={account} />}
    </LoadedScreen>
  );
}

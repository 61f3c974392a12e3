import { ordersApi, requestsApi } from '@stewardry/contract/purchases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api';
import { Button, IconButton } from '@/components';
import { space } from '@/constants/theme';
import { useOverBudgetQuestion } from '@/features/budget/useOverBudgetQuestion';
import { NoteSheet } from './NoteSheet';

const APIS = { request: requestsApi, order: ordersApi };

interface DecisionProps {
  kind: keyof typeof APIS;
  document: { id: string; number: string; version: number };
}

export function RejectButton({
  kind,
  document: { id, number },
  afterApproval,
}: DecisionProps & { afterApproval?: boolean }): ReactNode {
  const { t } = useTranslation('purchases');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        writes
        secondary
        label={t(afterApproval ? 'reject.afterAll' : 'reject')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <NoteSheet
          endpoint={APIS[kind].reject}
          id={id}
          title={t('reject.title', { number })}
          message={t(`reject.${kind}`)}
          submit={{ label: t('reject'), danger: true }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface ApproveProps extends DecisionProps {
  /** The account that the approver chose for a request without one. */
  expenseAccountId?: string;
}

/** Approves in one tap, or with a note. Either way it asks first if the budget doesn't cover it. */
export function ApproveButtons({
  kind,
  document: { id, number, version },
  expenseAccountId,
}: ApproveProps): ReactNode {
  const { t } = useTranslation('purchases');
  const [open, setOpen] = useState(false);
  const savedMessage = t('approve.done', { number });
  const approve = useAction(APIS[kind].approve, { savedMessage });
  const askIfOverBudget = useOverBudgetQuestion();
  const confirm = (): Promise<boolean> =>
    askIfOverBudget(kind === 'order' ? { orderId: id } : { requestId: id, expenseAccountId });
  const approveAtOnce = async (): Promise<void> => {
    if (await confirm()) approve.run({ params: { id }, body: { expenseAccountId, version } });
  };
  return (
    <View style={styles.together}>
      <Button writes grow label={t('approve')} pending={approve.pending} onPress={approveAtOnce} />
      <IconButton
        writes
        icon="chatbox-ellipses-outline"
        label={t('approve.withNote')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <NoteSheet
          endpoint={APIS[kind].approve}
          id={id}
          title={t('approve.title', { number })}
          message={t(`approve.${kind}`)}
          submit={{ label: t('approve') }}
          body={{ expenseAccountId, version }}
          confirm={confirm}
          savedMessage={savedMessage}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  together: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

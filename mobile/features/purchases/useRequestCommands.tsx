import { allows, can } from '@stewardry/contract';
import {
  REQUEST_TRANSITIONS,
  requestsApi,
  type PurchaseRequest,
  type RequestAction,
} from '@stewardry/contract/purchases';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import {
  Button,
  editCommand,
  Inline,
  offered,
  useLeaveScreen,
  type Command,
  type ScreenProps,
} from '@/components';
import { useOrg } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { ApproveButtons, RejectButton } from './decisions';

/** What this member may do with a request now, laid out for its screen. */
export function useRequestCommands(
  request: PurchaseRequest,
  chosenAccountId: string | undefined,
): Pick<ScreenProps, 'actions' | 'menu' | 'footer'> {
  const { t } = useTranslation(['purchases', 'common']);
  const { role, me } = useOrg();
  const { id, number, status, mayDecide } = request;
  const target = { params: { id } };
  const submit = useAction(requestsApi.submit);
  const withdraw = useAction(requestsApi.withdraw, { savedMessage: t('request.withdrawn') });
  const remove = useAction(requestsApi.remove, { onSaved: useLeaveScreen() });
  const copy = useAction(requestsApi.copy, {
    savedMessage: t('request.copied'),
    onSaved: (draft) => router.push(`/requests/${draft.id}`),
  });

  const isMine = request.requesterId === me.memberId;
  const open = (action: RequestAction): boolean => allows(REQUEST_TRANSITIONS, status, action);
  const asOwner = (action: RequestAction): boolean => open(action) && (isMine || role === 'admin');
  const confirmDelete = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('request.delete.title', { number }),
      message: t('request.delete.message'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (confirmed) remove.run(target);
  };

  const copying: Command = {
    label: t('request.copy'),
    icon: 'copy-outline',
    writes: true,
    pending: copy.pending,
    onPress: () => copy.run(target),
  };
  const withdrawing =
    asOwner('withdraw') &&
    ({
      label: t('request.withdraw'),
      icon: 'arrow-undo-outline',
      writes: true,
      pending: withdraw.pending,
      onPress: () => withdraw.run(target),
    } satisfies Command);
  const [main] = offered<Command & { secondary?: boolean }>([
    asOwner('submit') && {
      label: t('request.submit'),
      pending: submit.pending,
      onPress: () => submit.run(target),
    },
    open('order') &&
      can(role, 'orders.write') && {
        label: t('request.order'),
        onPress: () => router.push(`/orders/new?requestId=${id}`),
      },
    !mayDecide && withdrawing && { ...withdrawing, secondary: true },
    status === 'rejected' && isMine && copying,
  ]);
  const mayApprove = mayDecide && open('approve');

  return {
    actions: [
      asOwner('edit') && editCommand(t('common:edit'), () => router.push(`/requests/${id}/edit`)),
    ],
    menu: [
      mayDecide && withdrawing,
      main !== copying && copying,
      asOwner('edit') && {
        label: t('request.delete'),
        icon: 'trash-outline',
        writes: true,
        danger: true,
        onPress: confirmDelete,
      },
    ],
    footer: (main !== undefined || mayDecide) && (
      <Inline>
        {mayDecide && (
          <RejectButton kind="request" document={request} afterApproval={!mayApprove} />
        )}
        {mayApprove && (
          <ApproveButtons kind="request" document={request} expenseAccountId={chosenAccountId} />
        )}
        {main && <Button writes grow {...main} />}
      </Inline>
    ),
  };
}

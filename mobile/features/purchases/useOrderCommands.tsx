import { can, type Permission } from '@stewardry/contract';
import {
  consignableQty,
  orderAllows,
  orderDocument,
  ordersApi,
  type Order,
  type OrderAction,
} from '@stewardry/contract/purchases';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import { Button, editCommand, Inline, offered, type Command, type ScreenProps } from '@/components';
import { printDocument } from '@/device/print';
import { useOrg } from '@/hooks';
import { useLanguage } from '@/stores/preferences';
import { ApproveButtons, RejectButton } from './decisions';
import { NoteSheet } from './NoteSheet';
import { PostAgainSheet } from './PostAgainSheet';
import { useSendOrder } from './useSendOrder';

interface OrderCommands extends Pick<ScreenProps, 'actions' | 'menu' | 'footer'> {
  /** The sheet that a command has opened. */
  sheet: ReactNode;
}

/** What this member may do with an order now, laid out for its screen. */
export function useOrderCommands(order: Order): OrderCommands {
  const { t } = useTranslation(['purchases', 'common']);
  const org = useOrg();
  const language = useLanguage();
  const [opened, open] = useState<'cancel' | 'postAgain'>();
  const sending = useSendOrder(order);
  const mail = useAction(ordersApi.mail, { savedMessage: t('mail.queuedAgain') });
  const { id, number } = order;
  const may = (action: OrderAction, permission: Permission): boolean =>
    orderAllows(order, action) && can(org.role, permission);
  const ending = order.status === 'partially_received' ? 'closeShort' : 'cancel';
  const holdsGoods = order.lines.some((line) => consignableQty('return', line).gt(0));
  const close = (): void => open(undefined);

  const sheets = {
    cancel: (
      <NoteSheet
        endpoint={ordersApi.cancel}
        id={id}
        title={t(`${ending}.title`, { number })}
        message={t(order.sentOn ? `${ending}.message` : 'cancel.draft')}
        submit={{ label: t(ending), danger: true }}
        onClose={close}
      />
    ),
    postAgain: <PostAgainSheet order={order} onClose={close} />,
  };
  const [main] = offered<Command>([
    may('send', 'orders.write') && sending,
    may('receive', 'orders.receive') && {
      label: t('receive'),
      onPress: () => router.push(`/orders/${id}/receive`),
    },
    may('postAgain', 'books.keep') && { label: t('postAgain'), onPress: () => open('postAgain') },
  ]);

  return {
    actions: [
      may('edit', 'orders.write') &&
        editCommand(t('common:edit'), () => router.push(`/orders/${id}/edit`)),
      {
        label: t('common:print'),
        icon: 'print-outline',
        onPress: () => printDocument(orderDocument(order, language, org)),
      },
    ],
    menu: [
      may('mail', 'orders.write') &&
        order.supplierEmail !== null && {
          label: t(order.mail ? 'mail.again' : 'mail.first'),
          icon: 'mail-outline',
          writes: true,
          onPress: () => mail.run({ params: { id } }),
        },
      may('return', 'orders.receive') &&
        holdsGoods && {
          label: t('return'),
          icon: 'arrow-undo-outline',
          writes: true,
          onPress: () => router.push(`/orders/${id}/return`),
        },
      may('cancel', 'orders.write') && {
        label: t(ending),
        icon: 'close-circle-outline',
        writes: true,
        danger: true,
        onPress: () => open('cancel'),
      },
    ],
    footer: order.mayDecide ? (
      <Inline>
        <RejectButton kind="order" document={order} />
        <ApproveButtons kind="order" document={order} />
      </Inline>
    ) : (
      main && <Button writes {...main} />
    ),
    sheet: opened && sheets[opened],
  };
}

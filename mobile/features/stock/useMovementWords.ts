import { decimal, type DecimalLike } from '@stewardry/contract';
import { warehouseChange, type Movement, type MovementKind } from '@stewardry/contract/stock';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components';
import { useFormat, type Formats } from '@/hooks';

export const MOVEMENT_ICONS: Record<MovementKind, IconName> = {
  receive: 'download-outline',
  issue: 'exit-outline',
  transfer: 'swap-horizontal-outline',
  adjust: 'options-outline',
};

/** The plus goes next to the digits, inside any marks that keep a figure's direction. */
export function signedQuantity(format: Formats, qty: DecimalLike): string {
  return decimal(qty).gt(0) ? format.quantity(qty).replace(/\d/, '+$&') : format.quantity(qty);
}

type MovementWords = Record<
  'what' | 'where' | 'day' | 'change' | 'balance',
  (movement: Movement) => string
>;

/** Describes movements as the whole institution sees them, or as one warehouse does. */
export function useMovementWords(warehouseId?: string): MovementWords {
  const { t } = useTranslation('stock');
  const format = useFormat();
  return {
    what({ kind, refType, refNumber, departmentName }) {
      if (refType && refNumber) return t(`movement.ref.${refType}`, { number: refNumber });
      if (departmentName) return t('movement.issuedTo', { department: departmentName });
      return t(`movement.done.${kind}`);
    },
    where: ({ warehouseName, toWarehouseName }) =>
      toWarehouseName
        ? t('movement.route', { from: warehouseName, to: toWarehouseName })
        : warehouseName,
    day: ({ at }) => format.shortDay(format.dayOf(at)),
    change({ kind, qty, toWarehouseId }) {
      if (kind === 'transfer' && !warehouseId) return format.quantity(qty);
      return signedQuantity(
        format,
        toWarehouseId === warehouseId ? qty : warehouseChange(kind, qty),
      );
    },
    balance({ balance, warehouseBalance, toWarehouseId, toWarehouseBalance }) {
      if (!warehouseId) return format.quantity(balance);
      const arrived = toWarehouseId === warehouseId ? toWarehouseBalance : null;
      return format.quantity(arrived ?? warehouseBalance);
    },
  };
}

import { decimal } from '@stewardry/contract';
import { affordabilityApi, lineName, type PurchaseSubject } from '@stewardry/contract/budget';
import { useTranslation } from 'react-i18next';
import { describeFailure, useCall } from '@/api';
import { useFormat } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';

/** Gives true at once for a purchase that fits, and otherwise asks whether to go ahead. */
export function useOverBudgetQuestion(): (subject: PurchaseSubject) => Promise<boolean> {
  const { t } = useTranslation('budget');
  const format = useFormat();
  const call = useCall();
  const ask = (title: string, message: string): Promise<boolean> =>
    askToConfirm({ title, message, confirmLabel: t('afford.goAhead') });
  return (query) =>
    call(affordabilityApi.check, { query }).then(
      ({ verdict, line }) => {
        if (verdict !== 'over' || !line) return true;
        const excess = format.money(decimal(line.available).neg());
        return ask(
          t('afford.over.title'),
          t('afford.over.message', { name: lineName(line), excess }),
        );
      },
      (error: unknown) => ask(t('afford.noAccount.title'), describeFailure(error)),
    );
}

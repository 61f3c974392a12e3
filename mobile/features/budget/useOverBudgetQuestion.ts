import { decimal } from '@stewardry/contract';
import { affordabilityApi, lineName, type PurchaseSubject } from '@stewardry/contract/budget';
import { useTranslation } from 'react-i18next';
import { describeFailure, useCall } from '@/api';
import { useFormat } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';

type Question = Parameters<typeof askToConfirm>[0];

/** Asks whether to go ahead if the purchase doesn't fit. A step's `own` question becomes part of that. */
export function useOverBudgetQuestion(): (
  subject: PurchaseSubject,
  own?: Question,
) => Promise<boolean> {
  const { t } = useTranslation('budget');
  const format = useFormat();
  const call = useCall();
  return (query, own) => {
    const ask = (title: string, warning: string): Promise<boolean> =>
      askToConfirm({
        title,
        message: own ? `${warning}\n\n${own.message}` : warning,
        confirmLabel: own?.confirmLabel ?? t('afford.goAhead'),
      });
    return call(affordabilityApi.check, { query }).then(
      ({ verdict, line }) => {
        if (verdict !== 'over' || !line) return own ? askToConfirm(own) : true;
        const excess = format.money(decimal(line.available).neg());
        return ask(
          t('afford.over.title'),
          t('afford.over.message', { name: lineName(line), excess }),
        );
      },
      (error: unknown) => ask(t('afford.noAccount.title'), describeFailure(error)),
    );
  };
}

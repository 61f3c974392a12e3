import { allows } from '@stewardry/contract';
import { countsApi, countTransitions, type CountWithProgress } from '@stewardry/contract/stock';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import type { Command } from '@/components';
import { useCan, useFormat } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';

/** The two ways to end a count, where its state and the user's role allow them. */
export function useCountClosing(
  count: CountWithProgress,
): Record<'post' | 'cancel', Command | false> {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const mayWrite = useCan('stock.write');
  const actions = {
    post: useAction(countsApi.post, { savedMessage: t('count.posted') }),
    cancel: useAction(countsApi.cancel),
  };
  const command = (name: 'post' | 'cancel', look: Partial<Command>): Command | false =>
    mayWrite &&
    allows(countTransitions, count.status, name) && {
      ...look,
      label: t(`count.${name}`),
      writes: true,
      pending: actions[name].pending,
      async onPress() {
        const confirmed = await askToConfirm({
          title: t(`count.${name}.title`),
          message: t(`count.${name}.message`, {
            differing: format.quantity(count.differingLines),
            uncounted: format.quantity(count.uncountedLines),
            value: format.money(count.differenceValue),
          }),
          confirmLabel: t(`count.${name}`),
          cancelLabel: t('count.continue'),
          danger: look.danger,
        });
        if (confirmed) actions[name].run({ params: { id: count.id } });
      },
    };
  return {
    post: command('post', { disabled: count.countedLines === 0 || count.recountLines > 0 }),
    cancel: command('cancel', { icon: 'close-circle-outline', danger: true }),
  };
}

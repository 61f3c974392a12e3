import { field } from '@stewardry/contract';
import { countsApi, type CountLine } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAction, useApiQuery } from '@/api';
import {
  AppText,
  Banner,
  dotted,
  Loaded,
  NumberField,
  Sheet,
  SheetForm,
  useApiForm,
} from '@/components';
import { useFormat } from '@/hooks';

const WITH_QUANTITY = z.object({
  lines: z.array(z.object({ countedQty: field.quantity('nonNegative') })),
});

interface CountEntrySheetProps {
  countId: string;
  item: { id: string; name: string };
  onClose: () => void;
}

// The field starts blank even for a counted item: a saved figure is compared with the books as they
// are now, so an old one must not be sent again by accident.
function CountEntryForm({
  countId,
  line,
  onClose,
}: Omit<CountEntrySheetProps, 'item'> & { line: CountLine }): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { id: itemId, sku, unit, bookQty, countedQty } = line;
  const params = { id: countId };
  const form = useApiForm(countsApi.enter, {
    params,
    defaults: { lines: [{ itemId, countedQty: null as string | null }] },
    schema: WITH_QUANTITY,
    onSaved: onClose,
  });
  const clear = useAction(countsApi.enter, { onSaved: onClose });
  return (
    <SheetForm
      form={form}
      secondary={
        countedQty !== null && {
          label: t('count.clear'),
          pending: clear.pending,
          onPress: () => clear.run({ params, body: { lines: [{ itemId, countedQty: null }] } }),
        }
      }
    >
      <AppText ink="quiet">
        {dotted(
          sku,
          t('count.bookQty', { qty: format.quantity(bookQty), unit }),
          countedQty !== null && t('count.earlier', { qty: format.quantity(countedQty) }),
        )}
      </AppText>
      <NumberField
        form={form}
        name="lines.0.countedQty"
        label={t('count.countedQty')}
        hint={t('count.zeroHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}

export function CountEntrySheet({ item, ...entry }: CountEntrySheetProps): ReactNode {
  const { t } = useTranslation('stock');
  const found = useApiQuery(countsApi.lines, {
    params: { id: entry.countId },
    query: { itemId: item.id },
    fleeting: true,
  });
  return (
    <Sheet title={item.name} onClose={entry.onClose}>
      <Loaded query={found}>
        {({ items: [line] }) =>
          line ? (
            <CountEntryForm {...entry} line={line} />
          ) : (
            <Banner tone="warning" title={t('count.notCountable')} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

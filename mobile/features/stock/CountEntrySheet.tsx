import { field, MAX_PAGE_SIZE } from '@stewardry/contract';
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

export interface CountEntry {
  id: string;
  name: string;
  /** Taken from the list and not scanned, so that saving goes on to the next uncounted item. */
  inTurn?: boolean;
}

interface CountEntryFormProps {
  countId: string;
  line: CountLine;
  goesOn: boolean;
  onSaved: () => void;
}

// The field starts blank even for a counted item: a saved figure is compared with the books as they
// are now, so an old one must not be sent again by accident.
function CountEntryForm({ countId, line, goesOn, onSaved }: CountEntryFormProps): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { id: itemId, sku, unit, bookQty, countedQty } = line;
  const params = { id: countId };
  const form = useApiForm(countsApi.enter, {
    params,
    defaults: { lines: [{ itemId, countedQty: null as string | null }] },
    schema: WITH_QUANTITY,
    onSaved,
  });
  const clear = useAction(countsApi.enter, { onSaved });
  return (
    <SheetForm
      form={form}
      submit={goesOn ? { label: t('count.saveAndNext') } : undefined}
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

interface CountEntrySheetProps {
  countId: string;
  entry: CountEntry;
  /** Gets the next entry, or null to close. */
  onChange: (entry: CountEntry | null) => void;
}

export function CountEntrySheet({ countId, entry, onChange }: CountEntrySheetProps): ReactNode {
  const { t } = useTranslation('stock');
  const params = { id: countId };
  const found = useApiQuery(countsApi.lines, {
    params,
    query: { itemId: entry.id },
    fleeting: true,
  });
  const uncounted =
    useApiQuery(countsApi.lines, {
      params,
      query: { filter: 'uncounted', limit: MAX_PAGE_SIZE },
      enabled: entry.inTurn === true,
      fleeting: true,
    }).data?.items ?? [];
  const next =
    entry.inTurn && uncounted.find((_line, index) => uncounted[index - 1]?.id === entry.id);
  const goOn = (): void => onChange(next ? { id: next.id, name: next.name, inTurn: true } : null);
  return (
    <Sheet title={entry.name} onClose={() => onChange(null)}>
      <Loaded query={found}>
        {({ items: [line] }) =>
          line ? (
            <CountEntryForm
              key={line.id}
              {...{ countId, line }}
              goesOn={Boolean(next)}
              onSaved={goOn}
            />
          ) : (
            <Banner tone="warning" title={t('count.notCountable')} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

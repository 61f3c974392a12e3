import {
  booksApi,
  firstOpenDayFrom,
  journalApi,
  type BooksSettings,
  type Entry,
} from '@stewardry/contract/books';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  AppText,
  Banner,
  Loaded,
  MomentField,
  Sheet,
  SheetForm,
  TextField,
  useApiForm,
  useLinkedRefusal,
} from '@/components';

interface ReverseSheetProps {
  entry: Pick<Entry, 'id' | 'number' | 'date' | 'sourceType'>;
  onClose: () => void;
  onReversed?: (reversal: Entry) => void;
}

function ReverseForm({
  entry,
  lockedThrough,
  onClose,
  onReversed,
}: ReverseSheetProps & Pick<BooksSettings, 'lockedThrough'>): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const [refusal, onRefused] = useLinkedRefusal(onClose);
  const date = firstOpenDayFrom(entry.date, lockedThrough);
  const form = useApiForm(journalApi.reverse, {
    params: { id: entry.id },
    defaults: { date, reason: '' },
    savedMessage: t('reverse.done', { number: entry.number }),
    onSaved(reversal) {
      onClose();
      onReversed?.(reversal);
    },
    onRefused,
  });
  return (
    <SheetForm form={form} submit={{ label: t('reverse.confirm') }}>
      <AppText>{t('reverse.message')}</AppText>
      {entry.sourceType === 'purchase' && <Banner tone="warning" title={t('reverse.purchase')} />}
      <MomentField
        form={form}
        name="date"
        label={t('common:date')}
        hint={date === entry.date ? undefined : t('reverse.locked')}
      />
      <TextField form={form} name="reason" label={t('reverse.reason')} />
      {refusal}
    </SheetForm>
  );
}

export function ReverseSheet(props: ReverseSheetProps): ReactNode {
  const { t } = useTranslation('books');
  const settings = useApiQuery(booksApi.settings);
  return (
    <Sheet title={t('reverse.title', { number: props.entry.number })} onClose={props.onClose}>
      <Loaded fresh query={settings}>
        {({ lockedThrough }) => <ReverseForm {...props} lockedThrough={lockedThrough} />}
      </Loaded>
    </Sheet>
  );
}

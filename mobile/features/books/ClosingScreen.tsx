import { check, field, monthStart, plusDays, type Day } from '@stewardry/contract';
import { booksApi, firstOpenDayFrom, type BooksSettings } from '@stewardry/contract/books';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  AppText,
  Button,
  Chips,
  FormScreen,
  Inline,
  LeadCard,
  LoadedScreen,
  MomentField,
  Sheet,
  SheetForm,
  StatusPill,
  TextField,
  useApiForm,
  useCurrentFiscalYear,
} from '@/components';
import { useCan, useFormat, useToday } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { PayablesSetting } from './PayablesSetting';
import { StillOpen } from './StillOpen';

function ReopenForm({
  lockedThrough,
  onSaved,
}: {
  lockedThrough: Day;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation('books');
  const form = useApiForm(booksApi.reopen, {
    defaults: { from: monthStart(lockedThrough), reason: '' },
    savedMessage: t('reopen.done'),
    onSaved,
  });
  return (
    <SheetForm form={form} submit={{ label: t('reopen') }}>
      <AppText>{t('reopen.message')}</AppText>
      <MomentField
        clearable
        form={form}
        name="from"
        label={t('reopen.from')}
        hint={t('reopen.fromHint')}
      />
      <TextField multiline form={form} name="reason" label={t('reopen.reason')} />
    </SheetForm>
  );
}

function LockCard({ lockedThrough }: Pick<BooksSettings, 'lockedThrough'>): ReactNode {
  const { t } = useTranslation('books');
  const format = useFormat();
  const mayReopen = useCan('administer');
  const [reopening, setReopening] = useState(false);
  if (!lockedThrough) {
    const status = <StatusPill tone="neutral" icon="lock-open-outline" label={t('closing.open')} />;
    return <LeadCard status={status} title={t('closing.allOpen')} subtitle={t('closing.about')} />;
  }
  return (
    <LeadCard
      status={<StatusPill tone="good" icon="lock-closed" label={t('closing.locked')} />}
      title={t('closing.lockedThrough', { day: format.day(lockedThrough) })}
      subtitle={t('closing.about')}
    >
      {mayReopen && (
        <Inline>
          <Button
            secondary
            writes
            icon="lock-open-outline"
            label={t('reopen')}
            onPress={() => setReopening(true)}
          />
        </Inline>
      )}
      {reopening && (
        <Sheet title={t('reopen.title')} onClose={() => setReopening(false)}>
          <ReopenForm lockedThrough={lockedThrough} onSaved={() => setReopening(false)} />
        </Sheet>
      )}
    </LeadCard>
  );
}

function Closing({ settings }: { settings: BooksSettings }): ReactNode {
  const { t } = useTranslation('books');
  const format = useFormat();
  const today = useToday();
  const suggestions = [
    { value: plusDays(monthStart(today), -1), label: t('lastMonthEnd') },
    { value: plusDays(useCurrentFiscalYear().from, -1), label: t('lastYearEnd') },
    { value: plusDays(today, -1), label: t('closing.yesterday') },
  ].filter(({ value }) => firstOpenDayFrom(value, settings.lockedThrough) === value);
  const form = useApiForm(booksApi.lock, {
    defaults: { through: suggestions[0]?.value ?? '' },
    confirm: ({ through }) =>
      askToConfirm({
        title: t('closing.confirm.title', { day: format.day(through) }),
        message: t('closing.confirm.message'),
        confirmLabel: t('closing.confirm'),
      }),
    savedMessage: t('closing.done'),
  });
  const through = useWatch({ control: form.control, name: 'through' });
  return (
    <FormScreen
      title={t('reports.closing')}
      form={form}
      submit={{ label: t('closing.lock'), icon: 'lock-closed-outline' }}
    >
      <LockCard lockedThrough={settings.lockedThrough} />
      <MomentField form={form} name="through" label={t('closing.through')} />
      {suggestions.length > 0 && (
        <Chips
          label={t('closing.suggestions')}
          choices={suggestions}
          value={through}
          onChange={(day) => form.setValue('through', day)}
        />
      )}
      {check(field.day, through).ok && <StillOpen through={through} />}
      <PayablesSetting settings={settings} />
    </FormScreen>
  );
}

export function ClosingScreen(): ReactNode {
  const { t } = useTranslation('books');
  const read = useApiQuery(booksApi.settings);
  return (
    <LoadedScreen query={read} title={t('reports.closing')}>
      {(settings) => <Closing settings={settings} />}
    </LoadedScreen>
  );
}

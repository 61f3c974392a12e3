import { orderFields, ordersApi, requestsApi } from '@stewardry/contract/purchases';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, goBack, Section, useApiForm, type ApiForm } from '@/components';
import { ChargeFields, type ChargeNames } from './ChargeFields';
import { draftBody, type DraftValues } from './draft-values';
import { DraftLines, DraftTotal } from './DraftLines';

const KINDS = {
  request: { api: requestsApi, schema: undefined, list: '/requests', priceField: 'estUnitCost' },
  order: { api: ordersApi, schema: orderFields, list: '/orders', priceField: 'unitPrice' },
} as const;
type DraftKind = keyof typeof KINDS;

/** Saves a new request or order, or the one being edited, and then shows it. */
export function useDraftForm(
  kind: DraftKind,
  edited: { id: string; version: number } | undefined,
  defaults: DraftValues,
): ApiForm<DraftValues> {
  const { api, schema, list } = KINDS[kind];
  return useApiForm(edited ? api.update : api.create, {
    params: { id: edited?.id },
    version: edited?.version,
    schema,
    defaults,
    toBody: draftBody,
    onSaved: ({ id }) => (edited ? goBack(`${list}/${id}`) : router.replace(`${list}/${id}`)),
  });
}

interface DraftFormProps extends ComponentProps<typeof FormScreen<DraftValues>> {
  kind: DraftKind;
  names: ChargeNames | undefined;
  /** A field to stand under all the others. */
  lastField?: ReactNode;
}

/** What a request and an order share, under their own fields: lines, what is charged, and the total. */
export function DraftForm({
  kind,
  names,
  lastField,
  children,
  ...screen
}: DraftFormProps): ReactNode {
  const { t } = useTranslation('purchases');
  const { form } = screen;
  const { priceField } = KINDS[kind];
  return (
    <FormScreen
      {...screen}
      footer={<DraftTotal {...{ form, priceField }} label={t(`${kind}.total`)} />}
    >
      {children}
      <Section title={t('items')}>
        <DraftLines {...{ form, priceField }} />
      </Section>
      <ChargeFields
        {...{ form, names }}
        accountHint={kind === 'request' ? t('request.accountHint') : undefined}
      />
      {lastField}
    </FormScreen>
  );
}

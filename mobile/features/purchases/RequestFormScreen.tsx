import { requestsApi, type PurchaseRequest } from '@stewardry/contract/purchases';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  FieldRow,
  FormScreen,
  goBack,
  Loaded,
  MomentField,
  PickerField,
  Screen,
  Section,
  TextField,
  useApiForm,
} from '@/components';
import { useAccountSource } from '@/features/books/useAccountSource';
import { useDepartmentSource } from '@/features/institution/useDepartmentSource';
import { useOrg } from '@/hooks';
import { blankLine, draftBody, draftLine, type DraftValues } from './draft-values';
import { DraftLines, DraftTotal } from './DraftLines';

function RequestForm({ request }: { request?: PurchaseRequest }): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const { me } = useOrg();
  const departmentSource = useDepartmentSource();
  const accountSource = useAccountSource({ type: 'expense' });
  const { departmentId, departmentName } = request ?? me;
  const defaults: DraftValues = {
    purpose: request?.purpose ?? '',
    departmentId,
    neededBy: request?.neededBy ?? null,
    expenseAccountId: request?.expenseAccountId ?? null,
    lines: request?.lines.map((line) => draftLine(line, 'estUnitCost')) ?? [
      blankLine('estUnitCost'),
    ],
    submit: false,
  };
  const form = useApiForm(request ? requestsApi.update : requestsApi.create, {
    params: { id: request?.id },
    version: request?.version,
    defaults,
    toBody: draftBody,
    onSaved: ({ id }) => (request ? goBack(`/requests/${id}`) : router.replace(`/requests/${id}`)),
  });
  const save = (submit: boolean): void => {
    form.setValue('submit', submit);
    form.submit();
  };
  return (
    <FormScreen
      form={form}
      title={t(request ? 'request.edit' : 'request.new')}
      footer={<DraftTotal form={form} priceField="estUnitCost" label={t('request.estimate')} />}
      secondary={{ label: t('saveDraft'), onPress: () => save(false) }}
      submit={{ label: t('request.submit'), onPress: () => save(true) }}
    >
      <TextField
        form={form}
        name="purpose"
        label={t('request.purpose')}
        placeholder={t('request.purposeHint')}
      />
      <FieldRow>
        <PickerField
          form={form}
          name="departmentId"
          label={t('common:department')}
          source={departmentSource}
          initialLabel={departmentName}
          clearable
        />
        <MomentField form={form} name="neededBy" label={t('request.neededBy')} clearable />
      </FieldRow>
      <Section title={t('items')}>
        <DraftLines form={form} priceField="estUnitCost" />
      </Section>
      <PickerField
        form={form}
        name="expenseAccountId"
        label={t('expenseAccount')}
        hint={t('request.accountHint')}
        source={accountSource}
        initialLabel={request?.expenseAccountName}
        clearable
      />
    </FormScreen>
  );
}

export function NewRequestScreen(): ReactNode {
  return <RequestForm />;
}

export function EditRequestScreen(): ReactNode {
  const { t } = useTranslation('purchases');
  const { id } = useLocalSearchParams<{ id: string }>();
  const request = useApiQuery(requestsApi.get, { params: { id } });
  return (
    <Loaded
      fresh
      query={request}
      frame={(waiting) => <Screen title={t('request.edit')}>{waiting}</Screen>}
    >
      {(loaded) => <RequestForm request={loaded} />}
    </Loaded>
  );
}

import { requestsApi, type PurchaseRequest } from '@stewardry/contract/purchases';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Columns, LoadedScreen, MomentField, TextField } from '@/components';
import { useOrg } from '@/hooks';
import { draftLines } from './draft-values';
import { DraftForm, useDraftForm } from './DraftForm';

function RequestForm({ request }: { request?: PurchaseRequest }): ReactNode {
  const { t } = useTranslation('purchases');
  const { me } = useOrg();
  const form = useDraftForm('request', request, {
    purpose: request?.purpose ?? '',
    departmentId: (request ?? me).departmentId,
    neededBy: request?.neededBy ?? null,
    expenseAccountId: request?.expenseAccountId ?? null,
    lines: draftLines(request?.lines, 'estUnitCost'),
    submit: false,
  });
  const save = (submit: boolean): void => {
    form.setValue('submit', submit);
    form.submit();
  };
  return (
    <DraftForm
      kind="request"
      names={request ?? me}
      form={form}
      title={t(request ? 'request.edit' : 'request.new')}
      secondary={{ label: t('saveDraft'), onPress: () => save(false) }}
      submit={{ label: t('request.submit'), onPress: () => save(true) }}
    >
      <Columns>
        <TextField
          form={form}
          name="purpose"
          label={t('request.purpose')}
          placeholder={t('request.purposeHint')}
        />
        <MomentField form={form} name="neededBy" label={t('request.neededBy')} clearable />
      </Columns>
    </DraftForm>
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
    <LoadedScreen fresh query={request} title={t('request.edit')}>
      {(loaded) => <RequestForm request={loaded} />}
    </LoadedScreen>
  );
}

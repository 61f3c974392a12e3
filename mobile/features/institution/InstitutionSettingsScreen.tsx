import { orgsApi, type Org } from '@stewardry/contract/institution';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  EmptyState,
  FormScreen,
  goBack,
  Loaded,
  NumberField,
  Row,
  RowCard,
  Screen,
  TextField,
  useApiForm,
} from '@/components';
import { useCan } from '@/hooks';
import { RegionFields } from './RegionFields';

function SettingsForm({ org }: { org: Org }): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const { name, address, currency, fiscalStartMonth, timeZone, approvalThreshold, version } = org;
  const form = useApiForm(orgsApi.update, {
    version,
    defaults: {
      name,
      address: address ?? '',
      currency,
      fiscalStartMonth,
      timeZone,
      approvalThreshold,
    },
    savedMessage: t('common:saved'),
    onSaved: () => goBack('/settings'),
  });
  return (
    <FormScreen title={t('settings.title')} form={form}>
      <TextField form={form} name="name" label={t('common:name')} autoCapitalize="words" />
      <TextField
        multiline
        form={form}
        name="address"
        label={t('field.address')}
        hint={t('addressHint')}
      />
      <RegionFields form={form} />
      <NumberField
        form={form}
        name="approvalThreshold"
        label={t('field.approvalThreshold')}
        hint={t('approvalThresholdHint')}
      />
      <RowCard>
        <Row
          icon="wallet-outline"
          title={t('payablesAccount')}
          subtitle={t('payablesAccountHint')}
          href="/reports/closing"
        />
      </RowCard>
    </FormScreen>
  );
}

export function InstitutionSettingsScreen(): ReactNode {
  const { t } = useTranslation('institution');
  const query = useApiQuery(orgsApi.get);
  const frame = (content: ReactNode): ReactNode => (
    <Screen title={t('settings.title')}>{content}</Screen>
  );
  if (!useCan('administer')) {
    return frame(
      <EmptyState
        icon="lock-closed-outline"
        title={t('settings.closed.title')}
        message={t('settings.closed.message')}
      />,
    );
  }
  return (
    <Loaded fresh query={query} frame={frame}>
      {(org) => <SettingsForm org={org} />}
    </Loaded>
  );
}

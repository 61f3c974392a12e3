import type { itemsApi, warehousesApi } from '@stewardry/contract/stock';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import type { Command } from '@/components';
import { useCan } from '@/hooks';

/** Archive or Restore, for those who may. */
export function useArchiving(
  endpoint: typeof itemsApi.update | typeof warehousesApi.update,
  record: { id: string; archived: boolean; version: number } | undefined,
): Command | false {
  const { t } = useTranslation();
  const { run, pending } = useAction(endpoint, { savedMessage: t('saved') });
  if (!useCan(endpoint.access) || !record) return false;
  const { id, archived, version } = record;
  return {
    icon: archived ? 'arrow-undo-outline' : 'archive-outline',
    label: t(archived ? 'restore' : 'archive'),
    writes: true,
    pending,
    onPress: () => run({ params: { id }, body: { archived: !archived, version } }),
  };
}

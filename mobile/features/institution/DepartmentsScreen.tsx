import { departmentsApi, type Department } from '@stewardry/contract/institution';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListScreen, Sheet, useArchivedFilter } from '@/components';
import { useCan } from '@/hooks';
import { DepartmentForm } from './DepartmentForm';

export function DepartmentsScreen(): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const archivedFilter = useArchivedFilter();
  const administers = useCan('administer');
  const [editing, setEditing] = useState<{ department?: Department }>();
  const close = (): void => setEditing(undefined);
  return (
    <>
      <ListScreen
        destination="departments"
        endpoint={departmentsApi.list}
        searchHint={t('department.search')}
        {...archivedFilter}
        columns={[
          { title: '', slot: 'leading', cell: () => <IconBadge name="grid-outline" /> },
          { title: t('common:name'), slot: 'title', cell: ({ name }) => name },
          {
            title: t('department.manager'),
            slot: 'subtitle',
            cell: ({ managerName }) => managerName ?? t('department.noManager'),
          },
        ]}
        onPress={administers ? (department) => setEditing({ department }) : undefined}
        create={administers && { label: t('department.add'), onPress: () => setEditing({}) }}
        empty={{
          icon: 'grid-outline',
          title: t('department.empty.title'),
          message: t('department.empty.message'),
        }}
      />
      {editing && (
        <Sheet title={t(editing.department ? 'department.edit' : 'department.add')} onClose={close}>
          <DepartmentForm department={editing.department} onSaved={close} />
        </Sheet>
      )}
    </>
  );
}

import type { Employee } from '@stewardry/contract/people';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Sheet } from '@/components';
import { useCan, useOrg } from '@/hooks';
import { EmployeeSheetForm } from './EmployeeSheetForm';

/** For a member without an employee record: HR and administrators create it here, others ask HR. */
export function MissingRecord({ onCreated }: { onCreated?: (own: Employee) => void }): ReactNode {
  const { t } = useTranslation('people');
  const { me } = useOrg();
  const keepsPeople = useCan('people.keep');
  const [creating, setCreating] = useState(false);
  const known = {
    // A member who has given no name goes by their address.
    fullName: me.name.includes('@') ? '' : me.name,
    memberId: me.memberId,
    departmentId: me.departmentId ?? undefined,
    departmentName: me.departmentName ?? undefined,
  };
  const finish = (own: Employee): void => {
    setCreating(false);
    onCreated?.(own);
  };
  return (
    <>
      <Banner
        tone="neutral"
        icon="id-card-outline"
        title={t('missing.title')}
        message={t(keepsPeople ? 'missing.createIt' : 'missing.askHr')}
        action={
          keepsPeople && {
            label: t('missing.create'),
            icon: 'add-circle-outline',
            writes: true,
            onPress: () => setCreating(true),
          }
        }
      />
      {creating && (
        <Sheet title={t('missing.create')} onClose={() => setCreating(false)}>
          <EmployeeSheetForm known={known} onSaved={finish} />
        </Sheet>
      )}
    </>
  );
}

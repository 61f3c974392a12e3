import { orgsApi, type Org } from '@stewardry/contract/institution';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '@/api';
import { Button, Pending, Screen } from '@/components';
import { knownTimeZone } from '@/device/time-zone';
import { AddressKeeper } from '@/features/identity/wanted-address';
import { OrgContext } from '@/hooks';
import { chooseOrg, useSession } from '@/stores/session';

const RECHECK_MS = 30_000;

function forThisDevice(org: Org): Org {
  return { ...org, timeZone: knownTimeZone(org.timeZone) };
}

/** Reads the chosen institution for the screens within, and starts them anew for another. */
export function ActiveInstitution({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('institution');
  const { userId, orgId } = useSession();
  const call = useCall();
  const queryClient = useQueryClient();
  const queryKey = [userId, orgId, 'membership'];

  const org = useQuery({
    queryKey,
    enabled: orgId !== null,
    refetchInterval: RECHECK_MS,
    select: forThisDevice,
    async queryFn(): Promise<Org> {
      const current = await call(orgsApi.get);
      const earlier = queryClient.getQueryData<Org>(queryKey);
      if (earlier && earlier.role !== current.role) {
        // What the old role could read must not stay on the device.
        void queryClient.resetQueries({
          queryKey: [userId, orgId],
          predicate: (query) => query.queryKey[2] !== 'membership',
        });
      }
      return current;
    },
  });

  if (org.data) {
    return (
      <OrgContext key={org.data.id} value={org.data}>
        {children}
        <AddressKeeper screensReady />
      </OrgContext>
    );
  }
  const chooseAnother = (
    <Button secondary label={t('picker.title')} onPress={() => chooseOrg(null)} />
  );
  return (
    <Screen header={null} footer={!org.isFetching && chooseAnother}>
      <Pending query={org} />
      <AddressKeeper screensReady={false} />
    </Screen>
  );
}

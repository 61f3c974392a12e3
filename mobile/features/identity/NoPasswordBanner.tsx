import { profileApi } from '@stewardry/contract/identity';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Banner } from '@/components';
import { AccountSheet } from './AccountSheet';

/** Signing in by code can leave an account without a password. This offers to choose one. */
export function NoPasswordBanner(): ReactNode {
  const { t } = useTranslation('identity');
  const { data: profile } = useApiQuery(profileApi.get);
  const [open, setOpen] = useState(false);
  if (!profile || profile.hasPassword) return null;
  return (
    <>
      <Banner
        tone="neutral"
        icon="key"
        title={t('password.none')}
        action={{ writes: true, label: t('password.edit'), onPress: () => setOpen(true) }}
      />
      {open && <AccountSheet part="password" profile={profile} onClose={() => setOpen(false)} />}
    </>
  );
}

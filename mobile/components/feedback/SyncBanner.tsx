import { useIsFocused } from '@react-navigation/native';
import { dateToDay, formatDay } from '@stewardry/contract';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api';
import { retryFailedReads } from '@/api/cache';
import { useLastSynced, useReadFailure } from '@/api/reads-in-view';
import { useMinute } from '@/hooks';
import { useOnline } from '@/stores/connection';
import { useLanguage } from '@/stores/preferences';
import { useIsFailureShown } from '@/stores/shown-failures';
import { Banner } from './Banner';

function Offline(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = dateToDay(useMinute());
  const syncedAt = useLastSynced();
  // By the device's clock, since the list of institutions has no time zone.
  const describe = (moment: Date): string => {
    const day = dateToDay(moment);
    const time = lightFormat(moment, 'HH:mm');
    return t(day === today ? 'time.todayAt' : 'time.dayAt', {
      day: formatDay(day, language),
      time,
    });
  };
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={syncedAt ? t('offline.lastSynced', { when: describe(new Date(syncedAt)) }) : null}
    />
  );
}

function FailedRead(): ReactNode {
  const { t } = useTranslation();
  const failure = useReadFailure();
  if (useIsFailureShown() || !failure) return null;
  return (
    <Banner
      tone="bad"
      title={t('failure.incomplete')}
      message={describeFailure(failure)}
      action={{ label: t('retry'), onPress: retryFailedReads }}
    />
  );
}

/** On every screen and sheet: says so when what shows may not be what the server holds. */
export function SyncBanner(): ReactNode {
  const online = useOnline();
  if (!useIsFocused()) return null;
  return online ? <FailedRead /> : <Offline />;
}

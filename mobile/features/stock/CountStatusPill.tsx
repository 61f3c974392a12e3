import type { CountStatus } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, type StatusLook } from '@/components';

const LOOKS: Record<CountStatus, StatusLook> = {
  open: { tone: 'warning', icon: 'time-outline' },
  posted: { tone: 'good', icon: 'checkmark' },
  cancelled: { tone: 'neutral' },
};

export function CountStatusPill({ status }: { status: CountStatus }): ReactNode {
  const { t } = useTranslation('stock');
  return <StatusPill label={t(`count.status.${status}`)} {...LOOKS[status]} />;
}

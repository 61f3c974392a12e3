import type { EntryStatus, EntrySummary } from '@stewardry/contract/books';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, type StatusLook } from '@/components';

const LOOKS: Record<EntryStatus, StatusLook> = {
  draft: { tone: 'warning', icon: 'create-outline' },
  posted: { tone: 'good' },
  reversed: { tone: 'neutral', icon: 'arrow-undo-outline' },
};

export function EntryStatusPill({ status }: Pick<EntrySummary, 'status'>): ReactNode {
  const { t } = useTranslation('books');
  return <StatusPill label={t(`status.${status}`)} {...LOOKS[status]} />;
}

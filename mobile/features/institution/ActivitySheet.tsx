import type { Activity } from '@stewardry/contract/institution';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Facts, Sheet } from '@/components';
import { useFormat } from '@/hooks';
import { useChangedFacts } from './useChangedFacts';

export function ActivitySheet({
  entry,
  onClose,
}: {
  entry: Activity;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('institution');
  const format = useFormat();
  const changes = useChangedFacts(entry);
  const openRecord = (): void => {
    onClose();
    router.push(entry.link as Href);
  };
  return (
    <Sheet title={entry.text} onClose={onClose}>
      <Facts
        facts={[
          { label: t('activity.person'), value: entry.memberName },
          { label: t('activity.when'), value: format.instant(entry.at) },
          ...changes,
        ]}
      />
      {entry.link !== null && <Button label={t('activity.open')} onPress={openRecord} />}
    </Sheet>
  );
}

import type { Overview } from '@stewardry/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goTo, Meter, Row, RowCard, Section } from '@/components';
import { DESTINATIONS } from '@/constants/destinations';
import { useOrg } from '@/hooks';
import { usePreferences } from '@/stores/preferences';

/** Leads an administrator through a new institution, until all is done or they hide it. */
export function SetUpChecklist({ counts }: Pick<Overview, 'counts'>): ReactNode {
  const { t } = useTranslation('home');
  const { id, role } = useOrg();
  const hiddenIn = usePreferences((preferences) => preferences.checklistHiddenIn);
  const steps = [
    ['accounts', counts.accounts],
    ['departments', counts.departments],
    ['members', (counts.members ?? 0) + (counts.invited ?? 0) > 1],
    ['budget', counts.budgetLines],
    ['warehouses', counts.warehouses],
    ['items', counts.items],
    ['suppliers', counts.suppliers],
    ['employees', counts.activeEmployees],
  ] as const;
  const left = steps.filter(([, isDone]) => !isDone);
  const done = steps.length - left.length;
  if (role !== 'admin' || left.length === 0 || hiddenIn.includes(id)) return null;

  const hide = (): void => void usePreferences.setState({ checklistHiddenIn: [...hiddenIn, id] });
  return (
    <Section
      title={t('setUp.title', { done, all: steps.length })}
      action={{ label: t('setUp.hide'), onPress: hide }}
    >
      <Meter parts={[{ share: done / steps.length, tone: 'warning' }]} />
      <RowCard>
        {left.map(([name]) => (
          <Row
            key={name}
            icon={`${DESTINATIONS[name].icon}-outline`}
            title={t(`setUp.${name}`)}
            subtitle={t(`setUp.${name}.why`)}
            onPress={() => goTo(name)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goTo, InstitutionSwitch, Row, RowCard, Screen } from '@/components';
import { DESTINATIONS, destinationsIn } from '@/constants/destinations';
import { useOrg } from '@/hooks';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const org = useOrg();
  return (
    <Screen destination="home" header={<InstitutionSwitch />}>
      <RowCard>
        {destinationsIn(org, 'institution').map((name) => (
          <Row
            key={name}
            icon={`${DESTINATIONS[name].icon}-outline`}
            title={t(`nav.${name}`)}
            onPress={() => goTo(name)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}

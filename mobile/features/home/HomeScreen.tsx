import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  DestinationButton,
  InstitutionSwitch,
  Screen,
  SearchBox,
  useCurrentFiscalYear,
} from '@/components';
import { size, space } from '@/constants/theme';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { LatestNotifications } from '@/features/notifications/LatestNotifications';
import { useCan, useDebounced, useIsDesk, useOrg } from '@/hooks';
import { KeyFigures } from './KeyFigures';
import { SearchResults } from './SearchResults';
import { SetUpChecklist } from './SetUpChecklist';
import { Shortcuts } from './Shortcuts';
import { Tiles } from './Tiles';
import { useOverview } from './useOverview';

function PhoneHeader({ year }: { year?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.institution}>
        <InstitutionSwitch remark={year} />
      </View>
      <NotificationBell />
      <DestinationButton name="profile" icon="person-circle-outline" />
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const { name } = useOrg();
  const isDesk = useIsDesk();
  const twoColumns = useWindowDimensions().width >= size.widePage;
  const fiscalYear = useCurrentFiscalYear();
  const year = useCan('budget.read') ? t('year', { year: fiscalYear.year }) : undefined;
  const { data: overview, isLoading } = useOverview();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());

  return (
    <Screen
      destination="home"
      title={name}
      width="widePage"
      header={isDesk ? undefined : <PhoneHeader year={year} />}
      accessory={<AppText ink="quiet">{year}</AppText>}
    >
      <KeyFigures overview={overview} loading={isLoading} />
      <SearchBox placeholder={t('search')} value={typed} onChange={setTyped} />
      {q === '' ? (
        <View style={styles.columns}>
          <View style={styles.main}>
            {overview && <SetUpChecklist counts={overview.counts} />}
            <Shortcuts />
            <Tiles counts={overview?.counts}>{!twoColumns && <LatestNotifications />}</Tiles>
          </View>
          {twoColumns && (
            <View style={styles.aside}>
              <LatestNotifications />
            </View>
          )}
        </View>
      ) : (
        <SearchResults q={q} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  institution: { flex: 1, flexDirection: 'row' },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  main: { flex: 5, gap: space.md },
  aside: { flex: 3 },
});

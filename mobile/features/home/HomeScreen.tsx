import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  goTo,
  IconButton,
  InstitutionSwitch,
  Screen,
  SearchBox,
  useCurrentFiscalYear,
} from '@/components';
import { size, space } from '@/constants/theme';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { LatestNotifications } from '@/features/notifications/NotificationsScreen';
import { useDebounced, useIsDesk, useOrg } from '@/hooks';
import { KeyFigures } from './KeyFigures';
import { SearchResults } from './SearchResults';
import { SetUpChecklist } from './SetUpChecklist';
import { Tiles } from './Tiles';
import { useOverview } from './useOverview';

function PhoneHeader({ year }: { year: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.institution}>
        <InstitutionSwitch remark={year} />
      </View>
      <NotificationBell />
      <IconButton
        icon="person-circle-outline"
        label={t('nav.profile')}
        onPress={() => goTo('profile')}
      />
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { name } = useOrg();
  const isDesk = useIsDesk();
  const year = t('common:fiscalYear.named', { year: useCurrentFiscalYear().year });
  const { data: overview } = useOverview();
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
      <KeyFigures overview={overview} />
      <SearchBox placeholder={t('search')} value={typed} onChange={setTyped} />
      {q === '' ? (
        <View style={styles.columns}>
          <View style={[styles.column, styles.main]}>
            {overview && <SetUpChecklist counts={overview.counts} />}
            <Tiles counts={overview?.counts} />
          </View>
          <View style={styles.column}>
            <LatestNotifications />
          </View>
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
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: size.sideBar + size.tile, gap: space.md },
  main: { flexGrow: 3, flexBasis: size.table },
});

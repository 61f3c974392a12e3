import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { createContext, use, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { destinationAt, DESTINATIONS } from '@/constants/destinations';
import { size } from '@/constants/theme';
import { useIsDesk } from '@/hooks';
import { goBack } from '../navigation/navigate';

interface Split {
  pane: 'list' | 'detail';
  openId: string | undefined;
  open: (id: string | undefined) => void;
}

/** Null unless a list and its record stand side by side. */
export const SplitContext = createContext<Split | null>(null);

/** Closes the record beside a list, or else goes back. */
export function useLeaveScreen(): () => void {
  const split = use(SplitContext);
  const pathname = usePathname();
  const list = DESTINATIONS[destinationAt(pathname) ?? 'home'].href;
  return () => {
    if (pathname !== list) goBack(list);
    else if (split?.pane === 'detail') split.open(undefined);
    else goBack(DESTINATIONS.home.href);
  };
}

interface SplitViewProps {
  List: ComponentType;
  Detail: ComponentType<{ id: string }>;
}

function open(id: string | undefined): void {
  router.setParams({ id });
}

/**
 * The screen of both `/things` and `/things/[id]`. A phone shows the list or the record; a desk
 * shows the record beside its list.
 */
export function SplitView({ List, Detail }: SplitViewProps): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const isDesk = useIsDesk();
  if (!isDesk) return id ? <Detail id={id} /> : <List />;
  return (
    <View style={styles.split}>
      <SplitContext value={{ pane: 'list', openId: id, open }}>
        <List />
      </SplitContext>
      {id ? (
        <SplitContext value={{ pane: 'detail', openId: id, open }}>
          <View style={styles.detail}>
            <Detail key={id} id={id} />
          </View>
        </SplitContext>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  detail: { width: size.detailPane },
});

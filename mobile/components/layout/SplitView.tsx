import { router, useLocalSearchParams } from 'expo-router';
import { createContext, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '@/constants/theme';
import { useIsDesk } from '@/hooks';

interface Split {
  pane: 'list' | 'detail';
  openId: string | undefined;
  open: (id: string | undefined) => void;
}

/** Null unless a list and its record stand side by side. */
export const SplitContext = createContext<Split | null>(null);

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

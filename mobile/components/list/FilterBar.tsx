import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '@/constants/theme';
import { useIsDesk } from '@/hooks';
import { ChipRow } from '../controls/Chips';
import { Inline } from '../layout/Stack';

/** A search box and filter chips: in one wrapping line at a desk, under each other on a phone. */
export function FilterBar({
  search,
  filters,
}: {
  search?: ReactNode;
  filters?: ReactNode;
}): ReactNode {
  const isDesk = useIsDesk();
  if (!search && !filters) return null;
  if (isDesk) {
    return (
      <Inline>
        {search ? <View style={styles.search}>{search}</View> : null}
        {filters ? <Inline>{filters}</Inline> : null}
      </Inline>
    );
  }
  return (
    <>
      {search}
      {filters ? <ChipRow>{filters}</ChipRow> : null}
    </>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: size.sideBar } });

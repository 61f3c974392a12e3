import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { offered, type Offered } from '../controls/command';
import { Touchable } from '../controls/Touchable';
import { RowCard } from '../list/Row';
import { AppText, TextOrNode } from '../text/AppText';
import { Icon } from '../text/Icon';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: ReactNode;
  href?: Href | false;
  figure?: boolean;
  /** For a total. */
  strong?: boolean;
}

function FactLine({ label, value, href, figure, strong }: Fact): ReactNode {
  const content = (
    <>
      <AppText variant={strong ? 'strong' : 'body'} ink={strong ? 'text' : 'quiet'}>
        {label}
      </AppText>
      <View style={styles.value}>
        <TextOrNode
          variant={strong || href ? 'strong' : 'body'}
          ink={href ? 'link' : 'text'}
          align="end"
          figure={figure}
          style={styles.text}
        >
          {value}
        </TextOrNode>
        {href && <Icon name="chevron-forward" size={size.smallIcon} ink="link" />}
      </View>
    </>
  );
  if (!href) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable onPress={() => router.push(href)} style={styles.line}>
      {content}
    </Touchable>
  );
}

/** A card of labels and their values. */
export function Facts({ facts }: { facts: Offered<Fact> }): ReactNode {
  const shown = offered(facts).filter(({ value }) => value === 0 || Boolean(value));
  if (shown.length === 0) return null;
  return (
    <RowCard>
      {shown.map((fact) => (
        <FactLine key={fact.label} {...fact} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.lg,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    gap: space.xs,
  },
  text: { flexShrink: 1, minWidth: 0 },
});

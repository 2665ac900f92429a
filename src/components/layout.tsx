import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

interface Props {
  children: ReactNode;
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  spread: { justifyContent: 'space-between' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});

export function Stack({ children }: Props): ReactNode {
  return <View style={styles.stack}>{children}</View>;
}

/** Side by side while there is room. */
export function Wrap({ children, spread }: Props & { spread?: boolean }): ReactNode {
  return <View style={[styles.wrap, spread && styles.spread]}>{children}</View>;
}

/** Always side by side. */
export function Inline({ children }: Props): ReactNode {
  return <View style={styles.inline}>{children}</View>;
}

export function Fill({ children }: Props): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

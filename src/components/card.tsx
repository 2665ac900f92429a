import type { ReactNode } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/use-theme';

import { Box } from './primitives';
import { Text } from './text';

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    gap: SPACE.md,
  },
  rows: { paddingVertical: SPACE.xs, gap: 0 },
}));

/** `rows` packs a list of Rows. */
export function Card({
  title,
  rows,
  children,
}: {
  title?: string;
  rows?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.card, rows && styles.rows]}>
      {title && <Text variant="heading">{title}</Text>}
      {children}
    </Box>
  );
}

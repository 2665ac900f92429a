import type { ReactNode } from 'react';

import { Box } from '@/components/primitives';
import { Text } from '@/components/text';
import { PAIN_SHADES, TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/use-theme';

export function shadeOf(pain: number): (typeof PAIN_SHADES)[number] {
  return PAIN_SHADES.find(({ upTo }) => pain <= upTo)!;
}

const useStyles = themedStyles(() => ({
  badge: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export function PainBadge({ pain }: { pain: number }): ReactNode {
  const { fill, text } = shadeOf(pain);
  return (
    <Box style={[useStyles().badge, { backgroundColor: fill }]}>
      <Text variant="figure" style={{ color: text }}>
        {pain}
      </Text>
    </Box>
  );
}

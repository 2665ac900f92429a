import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { DISCLAIMER } from '@/constants/disclaimer';

export function Disclaimer(): ReactNode {
  return DISCLAIMER.map(({ title, text }) => (
    <Card key={title} title={title}>
      <Text>{text}</Text>
    </Card>
  ));
}

export function DisclaimerScreen(): ReactNode {
  return (
    <Screen title="Disclaimer">
      <Disclaimer />
    </Screen>
  );
}

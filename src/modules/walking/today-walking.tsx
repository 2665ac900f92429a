import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { Loaded } from '@/components/loaded';
import { Row } from '@/components/row';
import { useServices } from '@/hooks/contexts';
import { useNavigator } from '@/hooks/use-navigator';
import { headlineOf } from '@/models/walking/headline';

import { CONNECT } from './connection';
import { ReadProblem, Status } from './status';
import { useHealthRead, useOverview } from './use-health-read';

export function TodayWalking(): ReactNode {
  const { units } = useServices().locale;
  const navigator = useNavigator();
  const { data: read, busy } = useHealthRead();
  const open = (): void => navigator.navigate('Tabs', { screen: 'Walking' });
  const whenEmpty =
    busy && !read ? 'Reading your walking…' : read?.access === 'granted' ? 'No steps yet' : CONNECT;
  return (
    <Loaded from={useOverview()}>
      {(overview) => {
        const headline = headlineOf(overview, units);
        if (!headline)
          return (
            <Card rows>
              <Row
                icon="walk"
                title={whenEmpty}
                detail="See when your walking changes"
                onPress={open}
              />
            </Card>
          );
        return (
          <Card>
            <Row icon="walk" title="Your walking" onPress={open} flush />
            <Status headline={headline} overview={overview} brief />
            <ReadProblem />
          </Card>
        );
      }}
    </Loaded>
  );
}

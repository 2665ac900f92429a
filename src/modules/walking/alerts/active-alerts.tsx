import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { ReadFailure } from '@/components/loaded';
import { useNavigator } from '@/hooks/use-navigator';
import { useRecords } from '@/hooks/use-records';
import { latestOfEachGroup } from '@/models/walking/alerts';

import { AlertNotice } from './alert-notice';

export function ActiveAlerts(): ReactNode {
  const navigator = useNavigator();
  const active = useRecords(['activeAlerts'], async (tables) => {
    const alerts = latestOfEachGroup(
      await tables.alerts.list({ where: { acknowledged: false, withdrawn: false } }),
    );
    return {
      alerts,
      events: alerts.length > 0 ? await tables.events.list({ where: { type: 'surgery' } }) : [],
    };
  });
  return (
    <>
      <ReadFailure of={active} />
      {active.data?.alerts.map((alert) => (
        <AlertNotice key={alert.id} alert={alert} events={active.data!.events}>
          <Button
            label="What to do"
            kind="raised"
            grow
            onPress={() => navigator.navigate('Alert', { id: alert.id })}
          />
        </AlertNotice>
      ))}
    </>
  );
}

import type { ReactNode } from 'react';

import { ActionButton } from '@/components/action-button';
import { Wrap } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { AFTER_SURGERY } from '@/constants/walking';
import { useServices, useToday } from '@/hooks/contexts';
import { useAction } from '@/hooks/use-action';
import { addDays } from '@/models/day';
import type { CareEvent } from '@/models/events';
import { isActive } from '@/models/walking/alerts';
import type { Alert } from '@/models/walking/records';
import { isSoonAfterSurgery } from '@/models/walking/recovery';
import { alertMessage, alertTitle } from '@/models/walking/wording';

import { acknowledge } from './acknowledge';

/** `children` are further buttons. */
export function AlertNotice({
  alert,
  events,
  children,
}: {
  alert: Alert;
  events: CareEvent[];
  children?: ReactNode;
}): ReactNode {
  const { store, locale } = useServices();
  const today = useToday();
  const isWorse = alert.direction === 'worse';
  const gotIt = useAction(() => acknowledge(store, alert));
  return (
    <Notice
      tone={isWorse ? 'caution' : 'info'}
      title={alertTitle(alert)}
      text={alertMessage(alert, locale.units, addDays(today, -1))}
    >
      {isWorse && isSoonAfterSurgery(alert.day, events) && <Text>{AFTER_SURGERY}</Text>}
      {alert.withdrawn && (
        <Text variant="strong">Data that arrived later did not bear this out.</Text>
      )}
      <Wrap>
        {children}
        {isActive(alert) && <ActionButton label="Got it" kind="raised" grow action={gotIt} />}
      </Wrap>
    </Notice>
  );
}

import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Bullets } from '@/components/bullets';
import { Hint, Text } from '@/components/text';
import { NOT_MEDICAL_ADVICE } from '@/constants/disclaimer';
import { URGENCIES, WARNING_SIGNS } from '@/constants/warning-signs';
import { useToday } from '@/hooks/contexts';
import { idsOf } from '@/models/labels';

import { WarningCheck } from './warning-check';

const TONES = { emergency: 'danger', today: 'caution', days: 'info' } as const;

export function HelpScreen(): ReactNode {
  return (
    <Screen title="When to get help">
      {idsOf(URGENCIES).map((urgency) => (
        <Notice key={urgency} tone={TONES[urgency]} title={URGENCIES[urgency].title}>
          <Bullets
            items={Object.values(WARNING_SIGNS)
              .filter((sign) => sign.urgency === urgency)
              .map((sign) => sign.text)}
          />
          <Text variant="strong">{URGENCIES[urgency].action}</Text>
        </Notice>
      ))}
      <Hint>{`“New” includes getting worse. This list is not complete. ${NOT_MEDICAL_ADVICE}`}</Hint>
      <WarningCheck date={useToday()} />
    </Screen>
  );
}

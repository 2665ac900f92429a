import type { ReactNode } from 'react';

import { AdviceNotice } from '@/components/advice-notice';
import { ReadFailure } from '@/components/loaded';
import { Text } from '@/components/text';
import { useToday } from '@/hooks/contexts';
import { useRecords } from '@/hooks/use-records';
import { addDays } from '@/models/day';
import { describeSigns } from '@/models/warning-signs';

/** Keeps the advice in view on the day that a sign was reported and the day after. */
export function RecentAdvice(): ReactNode {
  const today = useToday();
  const reports = useRecords(['recentSigns', today], (tables) =>
    tables.warningReports.list({ from: addDays(today, -1) }),
  );
  const signs = reports.data?.flatMap((report) => report.signs) ?? [];
  return (
    <>
      <ReadFailure of={reports} />
      {signs.length > 0 && (
        <AdviceNotice signs={signs}>
          <Text variant="small">{`You reported since yesterday: ${describeSigns(signs)}.`}</Text>
        </AdviceNotice>
      )}
    </>
  );
}

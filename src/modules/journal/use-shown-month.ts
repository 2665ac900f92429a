import { useState } from 'react';

import { useToday } from '@/hooks/contexts';
import { useRecords } from '@/hooks/use-records';
import type { Day, Period } from '@/models/day';
import { monthOf } from '@/models/journal/calendar';
import type { Loading } from '@/models/progress';

export interface ShownMonth {
  month: Period;
  setMonth(month: Period): void;
  pains: Loading<Record<Day, number>>;
}

/** Held above the calendar, so that it opens already filled and keeps its month between views. */
export function useShownMonth(): ShownMonth {
  const today = useToday();
  const [chosen, setMonth] = useState<Period>();
  const month = chosen ?? monthOf(today);
  const pains = useRecords(['month', month.from], async (tables) =>
    Object.fromEntries(
      (await tables.journalEntries.list(month)).map(({ date, pain }) => [date, pain]),
    ),
  );
  return { month, setMonth, pains };
}

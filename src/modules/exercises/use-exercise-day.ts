import { useProfile, useToday } from '@/hooks/contexts';
import { useRecords } from '@/hooks/use-records';
import { conditionsOn } from '@/models/events';
import type { Condition } from '@/models/profile';
import type { Loading } from '@/models/progress';

export interface ExerciseDay {
  conditions: Condition[];
  /** The ids of the exercises done today. */
  done: string[];
}

export function useExerciseDay(): Loading<ExerciseDay> {
  const day = useToday();
  const profile = useProfile();
  return useRecords(['exerciseDay', day, profile.conditions], async (tables) => ({
    conditions: conditionsOn(
      day,
      profile,
      await tables.events.list({ where: { type: 'surgery' } }),
    ),
    done: (await tables.exerciseLogs.list({ where: { day } })).map(({ exerciseId }) => exerciseId),
  }));
}

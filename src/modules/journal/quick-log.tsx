import { type ReactNode, useState } from 'react';

import { announce } from '@/components/announce';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Fill, Inline, Wrap } from '@/components/layout';
import { ReadFailure } from '@/components/loaded';
import { Failure } from '@/components/notice';
import { Row } from '@/components/row';
import { Scale } from '@/components/scale';
import { Hint, Text } from '@/components/text';
import { SCALES } from '@/constants/journal';
import { useServices, useToday } from '@/hooks/contexts';
import { useAction } from '@/hooks/use-action';
import { useNavigator } from '@/hooks/use-navigator';
import { useRecords } from '@/hooks/use-records';
import { addDays, formatNearDay } from '@/models/day';
import type { JournalEntry } from '@/models/journal/entry';

import { logPain, type Saved, undoLog } from './entries';

function statusOf(latest: JournalEntry[] | undefined, entry: JournalEntry | undefined): string {
  if (!latest) return 'Loading…';
  if (entry) return `Saved: pain ${entry.pain} today`;
  return latest.length === 0 ? 'No entries yet — log your first day' : 'Tap a number to save it';
}

function Drafts(): ReactNode {
  const today = useToday();
  const navigator = useNavigator();
  const drafts = useRecords(['drafts'], (tables) =>
    tables.entryDrafts.list({ newestFirst: true, limit: 3 }),
  );
  return (
    <>
      <ReadFailure of={drafts} />
      {drafts.data?.map(({ date }) => (
        <Row
          key={date}
          icon="edit"
          color="caution"
          title="Finish your unsaved entry"
          detail={formatNearDay(date, today)}
          onPress={() => navigator.navigate('Entry', { date })}
        />
      ))}
    </>
  );
}

/** Today's pain in one tap. */
export function QuickLog(): ReactNode {
  const services = useServices();
  const today = useToday();
  const navigator = useNavigator();
  const latest = useRecords(['latestEntries', today], (tables) =>
    tables.journalEntries.list({ to: today, newestFirst: true, limit: 2 }),
  );
  const entry = latest.data?.find(({ date }) => date === today);
  const yesterday = addDays(today, -1);
  const missedYesterday =
    !!latest.data?.length && !latest.data.some(({ date }) => date === yesterday);

  const [saved, setSaved] = useState<Saved | null>(null);
  const log = useAction(
    async (pain: number) => {
      const result = await logPain(services, today, pain);
      // A double tap must not replace what Undo goes back to.
      setSaved((last) =>
        last && last.after.date === today && result.before?.pain === pain
          ? { ...last, after: result.after }
          : result,
      );
      announce(`Saved pain ${pain} for today`);
    },
    { everyTap: true },
  );
  const undo = useAction(async (last: Saved) => {
    await undoLog(services, last);
    setSaved(null);
    announce('Undone');
  });
  // Any later change to the entry ends the offer, since undoing would drop that change too.
  const canUndo = saved !== null && saved.after.updatedAt === entry?.updatedAt;

  return (
    <Card title="How is your pain today?">
      <ReadFailure of={latest} />
      <Scale
        name="Pain"
        range={SCALES.pain}
        value={entry?.pain ?? null}
        onChange={(pain) => pain !== entry?.pain && log.run(pain)}
      />
      <Failure error={log.error ?? undo.error} />
      {!latest.error && (
        <Inline>
          <Fill>
            {entry ? (
              <Text variant="strong">{statusOf(latest.data, entry)}</Text>
            ) : (
              <Hint>{statusOf(latest.data, entry)}</Hint>
            )}
          </Fill>
          {canUndo && <Button label="Undo" kind="plain" onPress={() => undo.run(saved)} />}
        </Inline>
      )}
      <Wrap>
        <Button
          label={entry ? 'Add details' : 'Log today'}
          kind={entry ? 'secondary' : 'primary'}
          grow
          onPress={() => navigator.navigate('Entry', { date: today })}
        />
        {missedYesterday && (
          <Button
            label="Log yesterday"
            kind="plain"
            onPress={() => navigator.navigate('Entry', { date: yesterday })}
          />
        )}
      </Wrap>
      <Drafts />
    </Card>
  );
}

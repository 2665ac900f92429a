import type { ReactNode } from 'react';

import { ActionButton } from '@/components/action-button';
import { announce } from '@/components/announce';
import { Card } from '@/components/card';
import { ConfirmButton } from '@/components/dialog';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { Hint, Text } from '@/components/text';
import { useServices } from '@/hooks/contexts';
import { useAction } from '@/hooks/use-action';
import { useRecords } from '@/hooks/use-records';
import { formatDay, localDay } from '@/models/day';
import { readSettings } from '@/models/store';

import { exportAll, lastExportNote, undoRestore } from './backup';
import { RestoreCard } from './restore-card';

export function BackupScreen(): ReactNode {
  const services = useServices();
  const settings = useRecords(['settings'], readSettings);
  const restoredAt = useRecords(
    ['restoredAt'],
    async (tables) => (await tables.restoreCopy.get())?.savedAt ?? null,
  );
  const makeExport = useAction(() => exportAll(services));
  const undo = useAction(() => undoRestore(services).then(() => announce('Restore undone')));
  return (
    <Screen title="Export and restore">
      <Card title="An export is your backup">
        <Text>
          Your records are not in any cloud backup. If this device is lost, only an export brings
          them back. Keep the file somewhere private: anyone who has it can read it.
        </Text>
        <Loaded from={settings}>{(stored) => <Hint>{lastExportNote(stored)}</Hint>}</Loaded>
        <ActionButton
          label="Export all data"
          busyLabel="Exporting…"
          kind="primary"
          action={makeExport}
        />
      </Card>
      <RestoreCard />
      <Loaded from={restoredAt}>
        {(instant) =>
          instant && (
            <ConfirmButton
              label="Undo the last restore"
              title="Undo the last restore?"
              text={`This brings back the records that were replaced on ${formatDay(localDay(new Date(instant)))}. What is here now is kept as a copy, so you can switch back.`}
              confirmLabel="Undo"
              action={undo}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

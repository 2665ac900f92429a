import type { TabName } from '@/models/routes';
import type { Services } from '@/models/services';

/** Long enough to cover the phone closing the app mid-task. After that, Today comes first. */
const REMEMBERED_MS = 15 * 60_000;

export async function readStartingTab({ preferences, now, isSample }: Services): Promise<TabName> {
  const stored = isSample ? null : await preferences.get('lastTab').catch(() => null);
  const [tab, at] = stored?.split(' ') ?? [];
  return Math.abs(now().getTime() - Number(at)) < REMEMBERED_MS ? (tab as TabName) : 'Today';
}

export function rememberTab({ preferences, now, isSample }: Services, tab: string): void {
  if (!isSample) preferences.set('lastTab', `${tab} ${now().getTime()}`).catch(() => undefined);
}

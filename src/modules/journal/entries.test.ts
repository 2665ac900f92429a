import { daysAgo, TODAY } from '@test/records';
import { servicesWith } from '@test/services';

import { logPain, undoLog } from './entries';

test('a future date is refused', async () => {
  await expect(logPain(await servicesWith(), daysAgo(-1), 3)).rejects.toThrow(
    'cannot be dated in the future',
  );
});

test('undoing the first log of a day leaves no entry', async () => {
  const services = await servicesWith();
  await undoLog(services, await logPain(services, TODAY, 3));
  expect(await services.store.journalEntries.list()).toEqual([]);
});

test('taps that overlap keep one entry, with the last value', async () => {
  const services = await servicesWith();
  await Promise.all([2, 5, 7].map((pain) => logPain(services, TODAY, pain)));
  expect(await services.store.journalEntries.list()).toMatchObject([{ id: 'id-1', pain: 7 }]);
});

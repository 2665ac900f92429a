import { phone, setAppState, start } from '@test/phone-app';
import { TODAY } from '@test/records';
import { reloadAppAsync } from 'expo';

import { fixedHealthSource } from '@/models/walking/fixed-source';

import { followTimeZone } from './time-zone';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(async () => undefined),
}));

test('on return in another time zone the app starts afresh, and reads no health data meanwhile', async () => {
  await start();
  const health = followTimeZone(fixedHealthSource([]));
  await setAppState('active');
  expect(await health.readDaily('steps', TODAY, TODAY)).toEqual([]);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  phone.timeZone = 'Asia/Tokyo';
  await setAppState('active');
  expect(reloadAppAsync).toHaveBeenCalled();
  await expect(health.readDaily('steps', TODAY, TODAY)).rejects.toThrow('time zone');
});

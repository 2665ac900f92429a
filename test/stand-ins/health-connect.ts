import type * as HealthConnect from 'react-native-health-connect';

import { localDay } from '@/models/day';

import { phone } from './phone';

type Api = typeof HealthConnect;

export const SdkAvailabilityStatus: Api['SdkAvailabilityStatus'] = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};

function needSdk(): void {
  if (phone.health.installed !== 'yes') throw new Error('Service not available');
}

export const getSdkStatus: Api['getSdkStatus'] = async () =>
  ({ no: 1, outdated: 2, yes: 3 })[phone.health.installed];

export const initialize: Api['initialize'] = async () => {
  needSdk();
  return true;
};

export const getGrantedPermissions: Api['getGrantedPermissions'] = async () => {
  needSdk();
  return phone.health.askedAt && phone.health.userAllows
    ? [{ accessType: 'read', recordType: 'Steps' }]
    : [];
};

export const requestPermission: Api['requestPermission'] = async (permissions) => {
  if (JSON.stringify(permissions) !== '[{"accessType":"read","recordType":"Steps"}]')
    throw new Error('Not in the manifest');
  phone.health.askedAt = new Date();
  return getGrantedPermissions();
};

export const openHealthConnectSettings: Api['openHealthConnectSettings'] = () => {
  needSdk();
  phone.opened.push('health-connect-settings');
};

const HISTORY_MS = 30 * 86_400_000;

/** Zone-less local times, 0 for a missing day, and nothing from over 30 days before the grant. */
export const aggregateGroupByPeriod: Api['aggregateGroupByPeriod'] = async ({
  timeRangeFilter: range,
}) => {
  if ((await getGrantedPermissions()).length === 0) throw new Error('SecurityException');
  if (phone.screenLocked) throw new Error('The caller must be in the foreground');
  if (range.operator !== 'between' || !range.startTime.endsWith('Z'))
    throw new Error('Text could not be parsed as an instant');
  const visible = phone.health.samples.filter(
    ({ type, start }) =>
      type === 'StepCount' && +start >= Number(phone.health.askedAt) - HISTORY_MS,
  );
  const local = (date: Date): string => `${localDay(date)}T${date.toTimeString().slice(0, 5)}`;

  const groups: {
    startTime: string;
    endTime: string;
    result: HealthConnect.AggregateResult<'Steps'>;
  }[] = [];
  for (let from = new Date(range.startTime); from < new Date(range.endTime);) {
    const to = new Date(new Date(from).setDate(from.getDate() + 1));
    const COUNT_TOTAL = visible
      .filter(({ start }) => start >= from && start < to)
      .reduce((sum, { value }) => sum + value, 0);
    groups.push({
      startTime: local(from),
      endTime: local(to),
      result: { COUNT_TOTAL, dataOrigins: [] },
    });
    from = to;
  }
  return groups as never;
};

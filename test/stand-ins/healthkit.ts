import type * as HealthKit from '@kingstinct/react-native-healthkit';

import { type HealthSample, phone } from './phone';

type Api = typeof HealthKit;
type Options = HealthKit.StatisticsQueryOptions | undefined;

export const AuthorizationRequestStatus = {
  unknown: 0,
  shouldRequest: 1,
  unnecessary: 2,
} satisfies Record<keyof Api['AuthorizationRequestStatus'] & string, number>;

export const isHealthDataAvailable: Api['isHealthDataAvailable'] = () =>
  phone.health.installed === 'yes';

export const getRequestStatusForAuthorization: Api['getRequestStatusForAuthorization'] =
  async () => (phone.health.askedAt ? 2 : 1);

/** Resolves true whatever the user chose. */
export const requestAuthorization: Api['requestAuthorization'] = async ({ toShare }) => {
  if (toShare?.length) throw new Error('The app must only read');
  phone.health.askedAt ??= new Date();
  return true;
};

const UNITS: Record<string, string> = {
  WalkingSpeed: 'm/s',
  WalkingStepLength: 'm',
  StepCount: 'count',
};

function matching(id: string, options: Options): HealthSample[] {
  const type = id.replace('HKQuantityTypeIdentifier', '');
  if (!phone.health.askedAt) throw new Error('Crash: this type was never requested');
  if (phone.screenLocked || phone.health.broken.includes(type))
    throw new Error('Protected health data is inaccessible');
  if (options?.unit !== (UNITS[type] ?? '%'))
    throw new Error('The value would come in another unit');
  const { startDate = new Date(0), endDate = new Date(8e15) } = options.filter?.date ?? {};
  // A refusal looks exactly like no data.
  return phone.health.userAllows
    ? phone.health.samples.filter(
        (sample) => sample.type === type && sample.end >= startDate && sample.start < endDate,
      )
    : [];
}

/** Calendar days from the anchor, in the phone's time zone. Empty days are absent. */
function byDay(
  samples: HealthSample[],
  anchor: Date,
): { startDate: Date; samples: HealthSample[] }[] {
  const dayAfter = (date: Date): Date => new Date(new Date(date).setDate(date.getDate() + 1));
  const days = [];
  for (let startDate = anchor; startDate <= new Date(); startDate = dayAfter(startDate)) {
    days.push({
      startDate,
      samples: samples.filter(({ start, end }) => end >= startDate && start < dayAfter(startDate)),
    });
  }
  return days.filter((day) => day.samples.length > 0);
}

const total = (samples: HealthSample[]): number =>
  samples.reduce((sum, { value }) => sum + value, 0);

export const queryStatisticsCollectionForQuantity: Api['queryStatisticsCollectionForQuantity'] =
  async (id, statistics, anchor, _interval, options) =>
    byDay(matching(id, options), anchor).map(({ startDate, samples }) => ({
      startDate,
      sources: [],
      ...(statistics.includes('cumulativeSum')
        ? { sumQuantity: { unit: String(options?.unit), quantity: total(samples) } }
        : {
            averageQuantity: {
              unit: String(options?.unit),
              quantity: total(samples) / samples.length,
            },
          }),
    }));

export const queryStatisticsCollectionForQuantitySeparateBySource: Api['queryStatisticsCollectionForQuantitySeparateBySource'] =
  async (id, _statistics, anchor, _interval, options) =>
    byDay(matching(id, options), anchor).flatMap(({ startDate, samples }) =>
      [...new Set(samples.map(({ source }) => source))].map((name) => ({
        startDate,
        source: { name, bundleIdentifier: name },
        sumQuantity: {
          unit: 'count',
          quantity: total(samples.filter(({ source }) => source === name)),
        },
      })),
    );

export const queryQuantitySamples: Api['queryQuantitySamples'] = async (id, options) =>
  matching(id, options).map(
    ({
      start,
      end,
      value,
    }): Pick<HealthKit.QuantitySample, 'startDate' | 'endDate' | 'quantity'> => ({
      startDate: start,
      endDate: end,
      quantity: value,
    }),
  ) as never;

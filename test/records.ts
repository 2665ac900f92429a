import { addDays, localInstant } from '@/models/day';
import { NO_DETAILS } from '@/models/journal/entry';
import { COLLECTIONS } from '@/models/records';
import { samplePatient } from '@/models/sample/patient';

export const TODAY = '2027-01-06';
export const daysAgo = (count) => addDays(TODAY, -count);
export const repeat = (count, value) =>
  Array.from({ length: count }, (_, index) =>
    Array.isArray(value) ? value[index % value.length] : value,
  );

export const PROFILE = {
  birthYear: 1955,
  sex: 'female',
  region: 'lumbar',
  conditions: [],
  lockEnabled: false,
  disclaimerAcceptedAt: '2026-01-01T00:00:00.000Z',
  name: null,
  birthDate: null,
  questions: [],
};

export function entryOf(date, pain, details = {}) {
  return {
    id: `entry-${date}`,
    date,
    pain,
    ...NO_DETAILS,
    updatedAt: localInstant(date, '12:00').toISOString(),
    ...details,
  };
}

/** A user with a profile and whatever else is given. */
export function recordsOf({ profile = {}, ...rest } = {}) {
  return {
    profile: { ...PROFILE, ...profile },
    history: null,
    settings: null,
    ...Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, []])),
    ...rest,
  };
}

export function providerOf(name, details = {}) {
  return {
    id: name,
    name,
    specialty: 'spineSurgeon',
    phone: null,
    addressText: null,
    lat: null,
    lon: null,
    ...details,
  };
}

/** Something in every table. */
export function everyKindOfRecord(days = 60) {
  const records = samplePatient(TODAY, days);
  return {
    ...records,
    entryDrafts: [
      {
        date: TODAY,
        savedPain: null,
        form: {
          ...NO_DETAILS,
          pain: null,
          note: 'Half <written> & “unsaved”',
          typedTrigger: 'sta',
          typedRelief: '',
        },
      },
    ],
    baselineResets: [{ day: TODAY, countFrom: TODAY }],
    exerciseLogs: [{ id: 'log', exerciseId: 'bridge', day: TODAY }],
    favoriteProviders: [
      providerOf("Test Clinic'); DROP TABLE profile; --", {
        phone: '020 7946 0000',
        addressText: '1 Test Street',
        lat: 51.5,
        lon: -0.1,
      }),
    ],
  };
}

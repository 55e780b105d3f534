import * as kit from '@kingstinct/react-native-healthkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { intervals, NOW, piece } from '../../test/support/pieces';
import { healthKit } from './healthKit';

vi.mock('react-native', () => ({ Linking: {} }));
vi.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingAuthorized: 2 },
  WorkoutActivityType: { rowing: 35 },
  isHealthDataAvailable: vi.fn(() => true),
  isObjectTypeAvailable: vi.fn(() => true),
  authorizationStatusFor: vi.fn(() => 2),
  requestAuthorization: vi.fn(async () => true),
  saveWorkoutSample: vi.fn(),
  saveQuantitySample: vi.fn(),
  deleteObjects: vi.fn(),
}));

beforeEach(() => vi.setSystemTime(NOW));
afterEach(() => vi.resetAllMocks());

const DISTANCE = 'HKQuantityTypeIdentifierDistanceRowing';
const set = intervals(
  [
    [500, '1:45'],
    [500, '1:45'],
  ],
  60,
  { id: 'a', createdAt: NOW },
);

test('a set is an indoor rowing workout that includes its rests', async () => {
  await healthKit.writeWorkout(set);
  const span = [new Date('2027-01-05T07:00:00Z'), new Date('2027-01-05T07:05:30Z')];
  const metadata = { HKSyncVersion: NOW, HKWasUserEntered: true };
  expect(kit.saveWorkoutSample.mock.calls).toEqual([
    [
      35,
      [],
      ...span,
      { distance: 1000 },
      { ...metadata, HKSyncIdentifier: 'workout:a', HKIndoorWorkout: true },
    ],
  ]);
  expect(kit.saveQuantitySample.mock.calls).toEqual([
    [DISTANCE, 'm', 1000, ...span, { ...metadata, HKSyncIdentifier: 'distance:a' }],
  ]);
});

test('a piece logged as it ends is moved back to end then', async () => {
  await healthKit.writeWorkout(
    piece(2000, '7:00', { startedAt: '2027-01-08T11:59:40+00:00', createdAt: NOW }),
  );
  expect(kit.saveWorkoutSample.mock.lastCall.slice(2, 4)).toEqual([
    new Date(NOW - 420_000),
    new Date(NOW),
  ]);
});

test('a retry and an edit replace the workout: one identifier, rising versions', async () => {
  await healthKit.writeWorkout(set);
  vi.setSystemTime(NOW + 5);
  await healthKit.writeWorkout(set);
  await healthKit.update({ ...set, updatedAt: NOW + 9 });
  expect(kit.saveWorkoutSample.mock.calls.map((call) => call[5])).toMatchObject(
    [0, 5, 9].map((later) => ({ HKSyncIdentifier: 'workout:a', HKSyncVersion: NOW + later })),
  );
});

test.each(['a', '', undefined])('removing %j can match only that piece', async (id) => {
  await healthKit.remove(id);
  expect(kit.deleteObjects.mock.calls).toEqual([
    [
      'HKWorkoutTypeIdentifier',
      { metadata: { withMetadataKey: 'HKSyncIdentifier', value: `workout:${id}` } },
    ],
    [DISTANCE, { metadata: { withMetadataKey: 'HKSyncIdentifier', value: `distance:${id}` } }],
  ]);
});

test('before iOS 18 only the workout is asked for and written', async () => {
  kit.isObjectTypeAvailable.mockReturnValue(false);
  expect(await healthKit.requestPermission()).toBe('granted');
  await healthKit.writeWorkout(set);
  expect(kit.requestAuthorization.mock.calls).toEqual([[{ toShare: ['HKWorkoutTypeIdentifier'] }]]);
  expect(kit.saveQuantitySample).not.toHaveBeenCalled();
});

test('a denial is noticed though the request succeeds', async () => {
  kit.authorizationStatusFor.mockReturnValue(1);
  expect(await healthKit.requestPermission()).toBe('denied');
  kit.isHealthDataAvailable.mockReturnValue(false);
  expect(await healthKit.requestPermission()).toBe('unavailable');
});

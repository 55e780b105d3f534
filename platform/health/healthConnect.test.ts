import * as connect from 'react-native-health-connect';
import { afterEach, expect, test, vi } from 'vitest';
import { NOW, piece } from '../../test/support/pieces';
import { healthConnect } from './healthConnect';

vi.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  ExerciseType: { ROWING_MACHINE: 54 },
  RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
  getSdkStatus: vi.fn(async () => 3),
  initialize: vi.fn(async () => true),
  getGrantedPermissions: vi.fn(),
  requestPermission: vi.fn(),
  insertRecords: vi.fn(),
  deleteRecordsByUuids: vi.fn(),
}));

afterEach(() => vi.resetAllMocks());

const rowed = piece(2000, '7:00.3', {
  id: 'a',
  startedAt: '2027-01-05T07:00:00+01:00',
  createdAt: NOW,
  updatedAt: NOW,
});

test('a retry repeats the same two records, and an edit raises their version', async () => {
  const calls = (clientRecordVersion, value) => {
    const shared = {
      startTime: '2027-01-05T06:00:00.000Z',
      endTime: '2027-01-05T06:07:00.300Z',
      metadata: { clientRecordId: 'a', clientRecordVersion, recordingMethod: 3 },
    };
    return [
      [
        [
          {
            ...shared,
            recordType: 'ExerciseSession',
            exerciseType: 54,
            title: `${value.toLocaleString('en')} m`,
          },
        ],
      ],
      [[{ ...shared, recordType: 'Distance', distance: { value, unit: 'meters' } }]],
    ];
  };
  await healthConnect.writeWorkout(rowed);
  await healthConnect.writeWorkout(rowed);
  await healthConnect.update({ ...rowed, distanceM: 1000, updatedAt: NOW + 1 });
  expect(connect.insertRecords.mock.calls).toEqual([
    ...calls(NOW, 2000),
    ...calls(NOW, 2000),
    ...calls(NOW + 1, 1000),
  ]);
});

test('a removal names its own piece, and tries both records even if one fails', async () => {
  connect.deleteRecordsByUuids.mockRejectedValueOnce(new Error('absent'));
  await expect(healthConnect.remove('a')).rejects.toThrow('absent');
  expect(connect.deleteRecordsByUuids.mock.calls).toEqual([
    ['ExerciseSession', [], ['a']],
    ['Distance', [], ['a']],
  ]);
});

test('it asks only to write, and needs both permissions', async () => {
  const both = ['ExerciseSession', 'Distance'].map((recordType) => ({
    accessType: 'write',
    recordType,
  }));
  connect.getGrantedPermissions.mockResolvedValueOnce(both).mockResolvedValueOnce(both.slice(1));
  expect([await healthConnect.requestPermission(), await healthConnect.access()]).toEqual([
    'granted',
    'denied',
  ]);
  connect.getSdkStatus.mockResolvedValue(2);
  expect(await healthConnect.requestPermission()).toBe('unavailable');
  expect(connect.requestPermission.mock.calls).toEqual([[both]]);
});

import {
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { healthSpan } from '@/rowing/healthSpan';
import type { Piece } from '@/rowing/piece';
import { workoutName } from '@/rowing/workoutName';
import type { HealthAccess, HealthWriter } from '@/services';

const RECORD_TYPES = ['ExerciseSession', 'Distance'] as const;

const isReady = async () =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();

async function access(): Promise<HealthAccess> {
  if (!(await isReady())) return 'unavailable';
  const granted = await getGrantedPermissions();
  const writable = (type: string) =>
    granted.some(({ accessType, recordType }) => accessType === 'write' && recordType === type);
  return RECORD_TYPES.every(writable) ? 'granted' : 'denied';
}

async function upsert(piece: Piece) {
  const { start, end } = healthSpan(piece);
  const shared = {
    startTime: start.toISOString(),
    endTime: end.toISOString(),
    metadata: {
      clientRecordId: piece.id,
      clientRecordVersion: piece.updatedAt,
      recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    },
  };
  // One call takes one type of record.
  await insertRecords([
    {
      ...shared,
      recordType: 'ExerciseSession',
      exerciseType: ExerciseType.ROWING_MACHINE,
      title: workoutName(piece),
    },
  ]);
  await insertRecords([
    { ...shared, recordType: 'Distance', distance: { value: piece.distanceM, unit: 'meters' } },
  ]);
}

export const healthConnect: HealthWriter = {
  name: 'Health Connect',
  permissionsPlace: 'Health Connect › App permissions',
  access,
  async requestPermission() {
    if (await isReady())
      await requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
      );
    return access();
  },
  writeWorkout: upsert,
  update: upsert,
  async remove(id) {
    // Together, so that one which is already gone does not keep the other from going.
    await Promise.all(RECORD_TYPES.map((type) => deleteRecordsByUuids(type, [], [id])));
  },
  openSettings: () => openHealthConnectSettings(),
};

import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  isObjectTypeAvailable,
  requestAuthorization,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { healthSpan } from '@/rowing/healthSpan';
import type { Piece } from '@/rowing/piece';
import type { HealthAccess, HealthWriter } from '@/services';

const WORKOUT = 'HKWorkoutTypeIdentifier';
/** From iOS 18, with a permission of its own. */
const DISTANCE = 'HKQuantityTypeIdentifierDistanceRowing';

type SampleType = typeof WORKOUT | typeof DISTANCE;

const availableTypes = (): SampleType[] =>
  isObjectTypeAvailable(DISTANCE) ? [WORKOUT, DISTANCE] : [WORKOUT];
const allowedTypes = () =>
  availableTypes().filter(
    (type) => authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized,
  );

/** Always text: a delete whose value is undefined matches everything that the app ever wrote. */
const syncId = (type: SampleType, pieceId: string) =>
  `${type === WORKOUT ? 'workout' : 'distance'}:${pieceId}`;

async function access(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  return allowedTypes().includes(WORKOUT) ? 'granted' : 'denied';
}

async function upsert(piece: Piece) {
  const { start, end } = healthSpan(piece);
  // A higher version replaces, so a retry takes a higher one too. The keys must be these raw strings.
  const version = Math.max(Date.now(), piece.updatedAt);
  const metadata = (type: SampleType) => ({
    HKSyncIdentifier: syncId(type, piece.id),
    HKSyncVersion: version,
    HKWasUserEntered: true,
  });
  await saveWorkoutSample(
    WorkoutActivityType.rowing,
    [],
    start,
    end,
    { distance: piece.distanceM },
    { ...metadata(WORKOUT), HKIndoorWorkout: true },
  );
  if (allowedTypes().includes(DISTANCE))
    await saveQuantitySample(DISTANCE, 'm', piece.distanceM, start, end, metadata(DISTANCE));
}

export const healthKit: HealthWriter = {
  name: 'Apple Health',
  permissionsPlace: 'Settings › Privacy & Security › Health',
  access,
  async requestPermission() {
    // The request's own answer does not reveal a denial.
    if (isHealthDataAvailable()) await requestAuthorization({ toShare: availableTypes() });
    return access();
  },
  writeWorkout: upsert,
  update: upsert,
  async remove(id) {
    for (const type of allowedTypes()) {
      await deleteObjects(type, {
        metadata: { withMetadataKey: 'HKSyncIdentifier', value: syncId(type, id) },
      });
    }
  },
  openSettings: () => void Linking.openSettings(),
};

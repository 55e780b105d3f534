import { DECIMAL, WHOLE } from '@/draft/notation';
import { useLogbook, useLogState, useToday } from '@/hooks/useLogbook';
import { formatWeight, toKg, weightIn } from '@/rowing/athlete';
import { yearOf } from '@/rowing/calendar';
import { ATHLETE_LIMITS } from '@/rowing/limits';
import { maxHeartRate } from '@/rowing/zones';
import { changeProfile, profileIn } from '@/state/athlete';
import { NumberRow } from './NumberRow';

export function WeightRow({ testID }: { testID: string }) {
  const book = useLogbook();
  const { weightKg } = useLogState(profileIn);
  const unit = useLogState(({ settings }) => settings.displayUnits);
  const { min, max } = ATHLETE_LIMITS.weightKg;
  return (
    <NumberRow
      icon="scale-outline"
      spec={{
        label: 'Weight',
        notation: DECIMAL,
        unit,
        limit: { min: weightIn(min, unit), max: weightIn(max, unit) },
      }}
      value={weightKg && weightIn(weightKg, unit)}
      shown={weightKg ? formatWeight(weightKg, unit) : undefined}
      help="Adds a weight-adjusted split to your pieces."
      onSave={(weight) => changeProfile(book, { weightKg: weight && toKg(weight, unit) })}
      testID={testID}
    />
  );
}

export function MaxHeartRateRow({ testID }: { testID: string }) {
  const book = useLogbook();
  const profile = useLogState(profileIn);
  const max = maxHeartRate(profile, useToday());
  return (
    <NumberRow
      icon="heart-outline"
      spec={{
        label: 'Max heart rate',
        notation: WHOLE,
        unit: 'bpm',
        limit: ATHLETE_LIMITS.maxHeartRate,
      }}
      value={profile.maxHrEntered}
      shown={max ? `${max}${profile.maxHrEntered ? ' bpm' : ' by age'}` : undefined}
      help="Puts each piece's average heart rate in a zone."
      onSave={(maxHrEntered) => changeProfile(book, { maxHrEntered })}
      testID={testID}
    />
  );
}

export function BirthYearRow() {
  const book = useLogbook();
  const { birthYear } = useLogState(profileIn);
  const year = yearOf(useToday());
  const { min, max } = ATHLETE_LIMITS.age;
  return (
    <NumberRow
      icon="calendar-outline"
      spec={{ label: 'Birth year', notation: WHOLE, limit: { min: year - max, max: year - min } }}
      value={birthYear}
      shown={birthYear?.toString()}
      help="Gives a maximum heart rate when you have not entered one."
      onSave={(value) => changeProfile(book, { birthYear: value })}
      testID="profile-birth-year"
    />
  );
}

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScroll } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { Caption, Eyebrow } from '@/components/ui/Text';
import { useLogbook, useLogState, useToday } from '@/hooks/useLogbook';
import { formatWeight, LIGHTWEIGHT_KG, weightClass } from '@/rowing/athlete';
import { NO_VALUE } from '@/rowing/wording';
import { maxHeartRate, zonesOf } from '@/rowing/zones';
import { changeProfile, profileIn } from '@/state/athlete';
import { BirthYearRow, MaxHeartRateRow, WeightRow } from './BodyRows';

const SEX_LABEL = { f: 'Female', m: 'Male', unset: 'Not set' };

export function ProfileView() {
  const book = useLogbook();
  const profile = useLogState(profileIn);
  const unit = useLogState(({ settings }) => settings.displayUnits);
  const max = maxHeartRate(profile, useToday());
  const { sex } = profile;

  return (
    <ScreenScroll>
      <Eyebrow heading={2}>Sex</Eyebrow>
      <Switcher
        label="Sex"
        options={SEX_LABEL}
        value={sex}
        onChange={(next) => changeProfile(book, { sex: next })}
        testID="profile-sex"
      />
      <RowCard title="You">
        <BirthYearRow />
        <WeightRow testID="profile-weight" />
        <MaxHeartRateRow testID="profile-max-heart-rate" />
      </RowCard>
      <RowCard>
        <ListRow
          title="Weight class"
          detail={
            sex === 'unset'
              ? 'From sex and weight'
              : `The limit is ${formatWeight(LIGHTWEIGHT_KG[sex], unit)}`
          }
          value={weightClass(profile) ?? NO_VALUE}
          valueFace="strong"
          testID="profile-class"
        />
      </RowCard>
      {max ? (
        <RowCard title="Heart-rate zones">
          {zonesOf(max).map(({ name, share, from, to }) => (
            <ListRow
              key={name}
              title={name}
              detail={`${share} of max`}
              value={`${from}–${to}`}
              testID={`profile-${name.toLowerCase()}`}
            />
          ))}
        </RowCard>
      ) : (
        <Caption>Set your birth year or maximum heart rate to see your zones.</Caption>
      )}
    </ScreenScroll>
  );
}

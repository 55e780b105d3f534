import { ListRow } from '@/components/ui/ListRow';
import { isOptional, type PreviewRow } from '@/csv/preview';
import { useToday } from '@/hooks/useLogbook';
import { dayLabel } from '@/rowing/dateLabels';
import { dotted, formatEffort } from '@/rowing/wording';
import { workoutName } from '@/rowing/workoutName';

const RECORD_NAMES = {
  profile: 'Profile',
  weeklyMeters: 'Weekly goal',
  benchmarkTime: 'Benchmark goal',
  tombstone: 'Deleted piece',
};

interface Props {
  row: PreviewRow;
  /** There are several files, so a line number needs its file. */
  nameFile: boolean;
  included: boolean;
  onToggle(): void;
}

export function PreviewLine({ row, nameFile, included, onToggle }: Props) {
  const today = useToday();
  const { record, reason } = row;
  const piece = record?.kind === 'piece' ? record : null;
  const where = reason !== '' && `${nameFile ? `${row.file}, line` : 'Line'} ${row.line}`;
  const about =
    piece &&
    dotted(dayLabel(piece.startedAt, today), piece.type === 'intervals' && workoutName(piece));
  const title =
    record && (record.kind === 'piece' ? formatEffort(record) : RECORD_NAMES[record.kind]);
  return (
    <ListRow
      title={title ?? reason}
      detail={[about, dotted(where, record && reason)].filter(Boolean).join('\n')}
      testID="import-row"
      {...(isOptional(row) && { checked: included, onPress: onToggle })}
    />
  );
}

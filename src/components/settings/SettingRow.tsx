import type { ComponentProps } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { CHEVRON, ListRow } from '@/components/ui/ListRow';
import { usePro } from '@/hooks/useLogbook';

interface Props extends ComponentProps<typeof ListRow> {
  icon: IconName;
  /** Marks the row while Pro is locked. */
  pro?: boolean;
}

export function SettingRow({ icon, pro, ...row }: Props) {
  const unlocked = usePro();
  return (
    <ListRow
      leading={<Icon name={icon} tone="muted" />}
      badge={pro && !unlocked ? { label: 'Pro', tone: 'activeTab' } : undefined}
      valueFace="small"
      valueTone="muted"
      trailing={row.onPress && CHEVRON}
      {...row}
    />
  );
}

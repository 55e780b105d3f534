import { useIsFocused } from 'expo-router';
import { openEditor } from '@/components/piece/links';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLogState, useToday } from '@/hooks/useLogbook';
import { dayLabel } from '@/rowing/dateLabels';
import { TYPE_LABEL } from '@/rowing/piece';
import { dotted } from '@/rowing/wording';

/** Pieces that were half typed when the app was closed. */
export function DraftNotices() {
  const today = useToday();
  const inView = useIsFocused();
  const drafts = useLogState((state) => (inView ? state.drafts : null));
  return drafts?.map(({ key, draft }) => (
    <Notice
      key={key}
      tone="amber"
      title="You have an unsaved piece"
      detail={dotted(TYPE_LABEL[draft.type], dayLabel(draft.startedAt, today))}
    >
      <Button label="Continue" onPress={() => openEditor(key)} testID="log-draft" />
    </Notice>
  ));
}

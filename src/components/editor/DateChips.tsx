import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { dayLater } from '@/draft/draft';
import { useToday } from '@/hooks/useLogbook';
import { dayOf } from '@/rowing/calendar';
import { momentLabel } from '@/rowing/dateLabels';
import { DateSheet } from './DateSheet';
import { useEditing, useEditorActions } from './editorStore';

/** "Next day" is for a rower who is catching up on weeks of pieces. */
export function DateChips({ isNew }: { isNew: boolean }) {
  const today = useToday();
  const [startedAt, openedAt] = useEditing(
    ({ draft }) => [draft.startedAt, draft.openedAt] as const,
  );
  const { change } = useEditorActions();
  const [picking, setPicking] = useState(false);
  const date = startedAt === openedAt ? 'Now' : momentLabel(startedAt, today);
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={date}
        spokenLabel={`Date: ${date}`}
        onPress={() => setPicking(true)}
        testID="editor-date"
      />
      {isNew && dayOf(startedAt) < dayOf(openedAt) && (
        <Chip label="Next day" onPress={() => change(dayLater)} testID="editor-next-day" />
      )}
      {picking && <DateSheet onClose={() => setPicking(false)} />}
    </>
  );
}

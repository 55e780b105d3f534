import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLogState } from '@/hooks/useLogbook';
import { entryIn } from '@/storage/shards';
import { useEditing } from './editorStore';

/** Says when a draft is an old one, or edits a piece that sync has changed since. */
export function StaleNotice({ resumed, onStartOver }: { resumed: boolean; onStartOver(): void }) {
  const [pieceId, basedOn] = useEditing(({ draft }) => [draft.pieceId, draft.basedOn] as const);
  const overtaken = useLogState((state) => {
    const entry = entryIn(state.shards, pieceId);
    return basedOn !== null && entry?.syncWaiting === false && entry.record.updatedAt !== basedOn;
  });
  if (!resumed && !overtaken) return null;
  return (
    <Notice
      tone="amber"
      title={
        overtaken ? 'This piece was changed on another phone' : 'Continuing what you typed earlier'
      }
      detail={overtaken ? 'Saving replaces that change.' : undefined}
      testID="editor-stale"
    >
      <Button label="Start over" onPress={onStartOver} testID="editor-start-over" />
    </Notice>
  );
}

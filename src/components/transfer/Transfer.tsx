import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PreviewList } from './PreviewList';
import { TransferResult } from './TransferResult';
import { useTransfer, type TransferKind } from './useTransfer';

/** Import and restore are one flow. The children say where to get the files. */
export function Transfer({ kind, children }: { kind: TransferKind; children: ReactNode }) {
  const { stage, reading, pick, confirm } = useTransfer(kind);
  const pickButton = (label: string, look?: 'accent') => (
    <Button
      look={look}
      icon="folder-open-outline"
      label={label}
      busy={reading}
      onPress={pick}
      testID={`${kind}-pick`}
    />
  );
  const refusals =
    stage.name === 'preview' &&
    stage.preview.refused.map(({ file, message }, index) => (
      <Notice
        key={index}
        tone="error"
        title={file.name}
        detail={message}
        testID={`${kind}-refused`}
      />
    ));

  if (stage.name === 'preview' && stage.files.length > 0) {
    return (
      <PreviewList
        kind={kind}
        rows={stage.preview.rows}
        severalFiles={stage.files.length > 1}
        refusals={refusals}
        pickButton={pickButton('Add more files')}
        onConfirm={confirm}
      />
    );
  }
  if (stage.name === 'storing') {
    return (
      <ScreenScroll>
        <Text>Saving to this phone…</Text>
        <ProgressBar label="Saved so far" percent={stage.percent} />
      </ScreenScroll>
    );
  }
  if (stage.name === 'result') {
    return (
      <ScreenScroll>
        {stage.stored ? (
          <TransferResult kind={kind} tally={stage.tally} />
        ) : (
          <Notice
            tone="error"
            title="Not everything could be saved"
            detail="Free up some space and pick the same files again. No piece is added twice."
            testID={`${kind}-failed`}
          />
        )}
        {pickButton('Choose more files')}
      </ScreenScroll>
    );
  }
  return (
    <ScreenScroll>
      {refusals}
      {children}
      {pickButton('Choose files', 'accent')}
    </ScreenScroll>
  );
}

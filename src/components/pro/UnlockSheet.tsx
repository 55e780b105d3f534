import { useEffect } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { usePro } from '@/hooks/useLogbook';
import { UNLOCK_TITLE, UnlockOffer } from './UnlockOffer';

/** The offer over a screen that is itself free. It closes by itself once Pro is unlocked. */
export function UnlockSheet({ onClose }: { onClose(unlocked: boolean): void }) {
  const pro = usePro();
  useEffect(() => {
    if (pro) onClose(true);
  }, [onClose, pro]);
  return (
    <Sheet title={UNLOCK_TITLE} onClose={() => onClose(false)} testID="unlock-sheet">
      <UnlockOffer />
    </Sheet>
  );
}

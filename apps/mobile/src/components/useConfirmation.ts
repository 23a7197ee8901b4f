import { useState } from 'react';

/** Drives a `ConfirmDialog`. `onConfirmed` runs once the dialog has left the screen, so it may open another modal. */
export function useConfirmation(onConfirmed: () => void) {
  const [state, setState] = useState<'closed' | 'open' | 'confirmed'>('closed');
  return {
    openDialog: () => setState('open'),
    dialogProps: {
      visible: state === 'open',
      onConfirm: () => setState('confirmed'),
      onClose: () => setState('closed'),
      onHidden() {
        if (state !== 'confirmed') return;
        setState('closed');
        onConfirmed();
      },
    },
  };
}

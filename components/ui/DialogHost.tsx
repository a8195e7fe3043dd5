import { type ReactNode, useCallback, useState } from 'react';

import { requiredContext } from '@/context/requiredContext';

type RenderDialog = (close: () => void) => ReactNode;

/** Shows a dialog that outlives what opened it, such as a menu item. */
export const [DialogContext, useShowDialog] = requiredContext<(render: RenderDialog) => void>('dialog host');

export function DialogHost({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<ReactNode>();
  const show = useCallback((render: RenderDialog) => setDialog(render(() => setDialog(undefined))), []);
  return (
    <DialogContext value={show}>
      {children}
      {dialog}
    </DialogContext>
  );
}

import { createContext, useEffect, useId, useState, type ReactNode } from 'react';
import { useOverlays } from '@/stores/overlays';
import { SyncBanner } from '../feedback/SyncBanner';
import { askToDiscard } from '../form/discard';
import { Overlays } from './Overlays';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** Lets a form tell its sheet that closing would lose input. */
export const ReportUnsaved = createContext<(unsaved: boolean) => void>(() => undefined);

/** Open for as long as it is rendered. */
export function Sheet({ onClose, children, ...frame }: SheetProps): ReactNode {
  const id = useId();
  const [unsaved, setUnsaved] = useState(false);
  useEffect(() => {
    useOverlays.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, id] }));
    return () =>
      useOverlays.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((open) => open !== id),
      }));
  }, [id]);

  const close = async (): Promise<void> => {
    if (!unsaved || (await askToDiscard())) onClose();
  };
  return (
    <SheetFrame {...frame} onClose={() => void close()} above={<Overlays sheetId={id} />}>
      <SyncBanner />
      <ReportUnsaved value={setUnsaved}>{children}</ReportUnsaved>
    </SheetFrame>
  );
}

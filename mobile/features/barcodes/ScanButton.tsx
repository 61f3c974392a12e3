import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, Sheet, TextButton } from '@/components';
import { useCameraDenied } from '@/hooks';
import { usePhotoScan, type Scanned } from './usePhotoScan';

/** The two ways to get a photo, and what became of the last one. */
export function PhotoButtons({ onScanned }: { onScanned: (scanned: Scanned) => void }): ReactNode {
  const { t } = useTranslation('barcodes');
  const [foundNothing, setFoundNothing] = useState(false);
  const { start, reading } = usePhotoScan((scanned) => {
    setFoundNothing(scanned === null);
    if (scanned) onScanned(scanned);
  });
  return (
    <>
      {foundNothing && !reading && (
        <Banner tone="warning" title={t('noBarcode.title')} message={t('noBarcode.message')} />
      )}
      <Button
        writes
        icon="camera-outline"
        label={t(reading ? 'reading' : 'takePhoto')}
        pending={reading}
        onPress={() => start('camera')}
      />
      <Button
        writes
        secondary
        icon="image-outline"
        label={t('choosePhoto')}
        disabled={reading}
        onPress={() => start('library')}
      />
    </>
  );
}

interface ScanButtonProps {
  onScanned: (scanned: Scanned) => void;
  /** With its name beside the icon, where there is room. */
  labelled?: boolean;
}

/** Scanning from within a form. It isn't there when the camera is denied. */
export function ScanButton({ onScanned, labelled }: ScanButtonProps): ReactNode {
  const { t } = useTranslation('barcodes');
  const [open, setOpen] = useState(false);
  const unreported = useRef<Scanned | null>(null);
  // Only once the sheet has gone and given the focus back, so that the form can move it.
  useEffect(() => {
    const scanned = unreported.current;
    if (open || !scanned) return;
    unreported.current = null;
    onScanned(scanned);
  }, [open, onScanned]);
  if (useCameraDenied()) return null;
  const finish = (scanned: Scanned): void => {
    unreported.current = scanned;
    setOpen(false);
  };
  const Opener = labelled ? TextButton : IconButton;
  return (
    <>
      <Opener writes icon="barcode-outline" label={t('scan')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('scan')} onClose={() => setOpen(false)}>
          <PhotoButtons onScanned={finish} />
        </Sheet>
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, Sheet } from '@/components';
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

/** Scanning from within a form. It isn't there when the camera is denied. */
export function ScanButton({ onScanned }: { onScanned: (scanned: Scanned) => void }): ReactNode {
  const { t } = useTranslation('barcodes');
  const [open, setOpen] = useState(false);
  if (useCameraDenied()) return null;
  const finish = (scanned: Scanned): void => {
    setOpen(false);
    onScanned(scanned);
  };
  return (
    <>
      <IconButton writes icon="barcode-outline" label={t('scan')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('scan')} onClose={() => setOpen(false)}>
          <PhotoButtons onScanned={finish} />
        </Sheet>
      )}
    </>
  );
}

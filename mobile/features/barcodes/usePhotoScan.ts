import { scanApi, type Scan } from '@stewardry/contract/barcodes';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showFailure, useCall, type PickedFile } from '@/api';
import { pickPhoto, type PhotoSource } from '@/device/photos';
import { CAMERA_PERMISSION_KEY } from '@/hooks';

const UPLOAD_TIMEOUT_MS = 60_000;

export interface Scanned {
  code: string;
  item: Scan['item'];
}

interface PhotoScan {
  start: (source: PhotoSource) => void;
  reading: boolean;
}

/** Takes or picks a photo and has the server read it. `onRead` gets null where it shows no barcode. */
export function usePhotoScan(onRead: (scanned: Scanned | null) => void): PhotoScan {
  const call = useCall();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: (file: PickedFile) => call(scanApi.photo, { file, timeoutMs: UPLOAD_TIMEOUT_MS }),
    onSuccess: ({ candidates: [code], item }) => onRead(code === undefined ? null : { code, item }),
  });

  function read(file: PickedFile | null): void {
    if (file) mutate(file, { onError: (error) => showFailure(error, () => read(file)) });
    else void queryClient.invalidateQueries({ queryKey: CAMERA_PERMISSION_KEY });
  }
  function start(source: PhotoSource): void {
    pickPhoto(source).then(read, (error: unknown) => showFailure(error, () => start(source)));
  }
  return { start, reading: isPending };
}

import type { PickedFile } from '@/api/client';

const DOWNLOAD_START_MS = 60_000;

export async function fileForUpload({ uri }: PickedFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return Promise.resolve();
}
